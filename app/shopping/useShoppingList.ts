import { useAppContext, useAppStore } from "@/hooks/useAppContext"
import { useFoodLogic } from "@/hooks/useFoodLogic"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { ShoppingEntry } from "@/kitchen/shopping/shoppingList"
import { deleteRecords, patchRecords } from "@/services/records/recordWrites"
import { addShoppingItems, restoreShoppingItems } from "@/services/records/shoppingWrites"
import { createShoppingStore } from "@/stores/shoppingStore"
import { useMemo } from "react"

/** Each action reports its own failure. */
export interface ShoppingListControls {
  /** Undefined while loading. */
  entries: ShoppingEntry[] | undefined
  /** Resolves to whether the item was saved. */
  addItem(text: string): Promise<boolean>
  toggleEntry(entry: ShoppingEntry): Promise<void>
  clearChecked(): Promise<void>
}

export function useShoppingList(): ShoppingListControls {
  const context = useAppContext()
  const { records } = context
  const foodLogic = useFoodLogic()
  const { reportWrite, showUndo } = useNotices()
  const items = useAppStore(createShoppingStore, (state) => state.items)
  const entries = useMemo(() => items && foodLogic?.buildShoppingList(items), [foodLogic, items])

  return {
    entries,
    addItem: async (text) => reportWrite(await addShoppingItems(context, [text])),
    async toggleEntry({ itemIds, isChecked }) {
      reportWrite(await patchRecords(records, "shoppingItem", itemIds, { isChecked: !isChecked }))
    },
    async clearChecked() {
      const checkedItems = items?.filter((item) => item.isChecked) ?? []
      const ids = checkedItems.map((item) => item.id)
      if (!reportWrite(await deleteRecords(records, "shoppingItem", ids))) return
      showUndo(t("shopping.cleared"), () =>
        restoreShoppingItems(records, checkedItems).then(reportWrite),
      )
    },
  }
}
