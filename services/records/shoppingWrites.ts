import type { Recipe } from "@/kitchen/recipe/recipe"
import {
  createEmptyRecord,
  listCurrentVersions,
  markDeleted,
  saveVersion,
} from "@/kitchen/records/record"
import { listEarlierItems } from "@/kitchen/shopping/recipeLines"
import type { ShoppingItem, ShoppingItemFields } from "@/kitchen/shopping/shoppingItem"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import type { WriteContext } from "./categoryWrites"
import type { RecordRepository } from "./recordRepository"

/** Saves `items` over whatever their records hold and deletes `deletedIds`, in one transaction. */
async function writeItems(
  records: RecordRepository,
  items: readonly ShoppingItem[],
  deletedIds: readonly string[] = [],
): Promise<void> {
  const fieldsById = new Map(items.map(({ id, ...fields }) => [id, fields]))
  await records.updateRecords(
    "shoppingItem",
    [...fieldsById.keys(), ...deletedIds],
    (stored, id) => {
      const record = stored ?? createEmptyRecord<ShoppingItemFields>(id)
      const fields = fieldsById.get(id)
      const baseRevs = record.versions.map((version) => version.rev)
      const stamp = records.createStamp()
      return fields ? saveVersion(record, fields, baseRevs, stamp) : markDeleted(record, stamp)
    },
  )
}

/** Adding a `recipe` again replaces the amounts that it added before, and does not double them. */
export function addShoppingItems(
  { records, services }: WriteContext,
  rawLines: readonly string[],
  recipe?: Pick<Recipe, "id" | "title">,
): Promise<WriteResult> {
  return attemptWrite(() =>
    services.storage.runExclusive("shopping", async () => {
      const { storedRecords } = await records.loadRecords("shoppingItem")
      const storedItems = listCurrentVersions(storedRecords.map((stored) => stored.record))
      const earlierItems = recipe ? listEarlierItems(storedItems, recipe.id, rawLines) : []
      const now = services.system.getTime()
      const items = rawLines.map((raw, index) => ({
        id: services.system.createId(),
        raw,
        recipeId: recipe?.id,
        recipeTitle: recipe?.title,
        isChecked: false,
        // The list is sorted by this field, so the offset keeps the recipe's order.
        createdAt: new Date(now + index).toISOString(),
      }))
      await writeItems(
        records,
        items,
        earlierItems.map((item) => item.id),
      )
    }),
  )
}

export function restoreShoppingItems(
  records: RecordRepository,
  items: readonly ShoppingItem[],
): Promise<WriteResult> {
  return attemptWrite(() => writeItems(records, items))
}
