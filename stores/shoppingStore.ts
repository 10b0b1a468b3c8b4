import { listCurrentVersions } from "@/kitchen/records/record"
import type { ShoppingItem } from "@/kitchen/shopping/shoppingItem"
import { t } from "@/i18n"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"
import { createNoticeStore } from "./noticeStore"
import { watchRecords } from "./watchRecords"

export interface ShoppingState {
  /** Undefined until the records are loaded. */
  items: ShoppingItem[] | undefined
}

/** A read-only view of the stored shopping items. Writes go through the repository. */
export function createShoppingStore({ records, getStore }: AppContext): StoreApi<ShoppingState> {
  const store = createStore<ShoppingState>(() => ({ items: undefined }))
  watchRecords(
    records,
    "shoppingItem",
    (record) => listCurrentVersions([record]).at(0),
    (itemsById) => store.setState({ items: [...itemsById.values()] }),
  ).catch(() => getStore(createNoticeStore).getState().showError(t("shopping.loadFailed")))
  return store
}
