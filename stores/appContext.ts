import type { Services } from "@/services/contracts"
import { type RecordRepository, createRecordRepository } from "@/services/records/recordRepository"
import type { StoreApi } from "zustand"

export type StoreFactory<State> = (context: AppContext) => StoreApi<State>

/** The services that an entry point handed in, and the stores that are made from them. */
export interface AppContext {
  services: Services
  records: RecordRepository
  /** Creates the store on first use, so a store's code loads only with the screen that needs it. */
  getStore<State>(factory: StoreFactory<State>): StoreApi<State>
}

export function createAppContext(services: Services): AppContext {
  const stores = new Map<unknown, unknown>()
  const context: AppContext = {
    services,
    records: createRecordRepository(services.storage, services.system),
    getStore<State>(factory: StoreFactory<State>): StoreApi<State> {
      if (!stores.has(factory)) stores.set(factory, factory(context))
      return stores.get(factory) as StoreApi<State>
    },
  }
  return context
}
