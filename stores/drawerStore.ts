import { createStore, type StoreApi } from "zustand"

export interface DrawerState {
  isOpen: boolean
  setIsOpen(isOpen: boolean): void
}

export function createDrawerStore(): StoreApi<DrawerState> {
  return createStore<DrawerState>((set) => ({
    isOpen: false,
    setIsOpen: (isOpen) => set({ isOpen }),
  }))
}
