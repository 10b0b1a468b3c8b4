import { isObject, isString } from "@/kitchen/records/guards"
import type { LinkImportRequest } from "@/services/importing/importJob"
import { createStoredValue } from "@/services/records/storedValue"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"

/** A link on its way to an import screen. The route holds only `id`, and a reload finds it again. */
interface LinkHandoff {
  id: string
  request: LinkImportRequest
}

interface LinkHandoffState {
  handoff?: LinkHandoff
  /** Returns the id of the new handoff. */
  createHandoff(request: LinkImportRequest): string
  loadRequest(id: string): Promise<LinkImportRequest | undefined>
  removeHandoff(id: string): void
}

function isLinkHandoff(value: unknown): value is LinkHandoff {
  return (
    isObject(value) && isString(value.id) && isObject(value.request) && isString(value.request.url)
  )
}

export function createLinkHandoffStore({ services }: AppContext): StoreApi<LinkHandoffState> {
  const storedHandoff = createStoredValue(services.storage, "link-handoff", isLinkHandoff)
  return createStore<LinkHandoffState>((set, get) => ({
    createHandoff(request) {
      const handoff = { id: services.system.createId(), request }
      set({ handoff })
      void storedHandoff.update(() => handoff)
      return handoff.id
    },
    async loadRequest(id) {
      const handoff = get().handoff ?? (await storedHandoff.load())
      return handoff?.id === id ? handoff.request : undefined
    },
    removeHandoff(id) {
      void storedHandoff.update((handoff) => (handoff?.id === id ? undefined : handoff))
    },
  }))
}
