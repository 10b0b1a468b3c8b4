import type { StoreFactory } from "@/stores/appContext"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { useAppContext } from "./useAppContext"

/** Follows a store only while the screen is focused, so that a covered list does no work. */
export function useStoreWhileFocused<State>(factory: StoreFactory<State>): State {
  const store = useAppContext().getStore(factory)
  const [state, setState] = useState(store.getState)
  useFocusEffect(
    useCallback(() => {
      setState(store.getState())
      return store.subscribe((nextState) => setState(nextState))
    }, [store]),
  )
  return state
}
