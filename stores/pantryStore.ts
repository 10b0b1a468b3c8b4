import { listDistinctNames } from "@/kitchen/pantry/pantryItems"
import { createStore, type StoreApi } from "zustand"

export interface PantryState {
  items: string[]
  addItems(items: readonly string[]): void
  removeItems(items: readonly string[]): void
}

/** The ingredients on hand. They last for the session and are never stored. */
export function createPantryStore(): StoreApi<PantryState> {
  return createStore<PantryState>((set, get) => ({
    items: [],
    addItems: (items) => set({ items: listDistinctNames([...get().items, ...items]) }),
    removeItems: (items) => set({ items: get().items.filter((item) => !items.includes(item)) }),
  }))
}
