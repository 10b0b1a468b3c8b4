import type { Services } from "@/services/contracts"
import type { AppContext, StoreFactory } from "@/stores/appContext"
import { createContext, use } from "react"
import { useStore } from "zustand"

export const ActiveAppContext = createContext<AppContext | undefined>(undefined)

export function useAppContext(): AppContext {
  const context = use(ActiveAppContext)
  if (!context) throw new Error("useAppContext was called outside an ActiveAppContext provider")
  return context
}

export function useServices(): Services {
  return useAppContext().services
}

/** Subscribes to one field of the store that `factory` creates. */
export function useAppStore<State, Value>(
  factory: StoreFactory<State>,
  selectValue: (state: State) => Value,
): Value {
  return useStore(useAppContext().getStore(factory), selectValue)
}
