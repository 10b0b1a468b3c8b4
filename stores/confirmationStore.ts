import { createStore, type StoreApi } from "zustand"

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export interface ConfirmationState {
  pending?: ConfirmationRequest & { resolve(isConfirmed: boolean): void }
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>
  answerRequest(isConfirmed: boolean): void
}

export function createConfirmationStore(): StoreApi<ConfirmationState> {
  return createStore<ConfirmationState>((set, get) => ({
    requestConfirmation(request) {
      get().pending?.resolve(false)
      return new Promise((resolve) => set({ pending: { ...request, resolve } }))
    },
    answerRequest(isConfirmed) {
      get().pending?.resolve(isConfirmed)
      set({ pending: undefined })
    },
  }))
}
