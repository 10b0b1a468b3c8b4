import { expect, test } from "vitest"
import { listCurrentVersions } from "@/kitchen/records/record"
import { buildShoppingList } from "@/kitchen/shopping/shoppingList"
import { createWriteContext } from "@/test/builders/writeContext"
import { deleteRecords } from "./recordWrites"
import { addShoppingItems, restoreShoppingItems } from "./shoppingWrites"

const PIE = { id: "pie", title: "Pie" }

async function loadItems({ records }) {
  const { storedRecords } = await records.loadRecords("shoppingItem")
  return listCurrentVersions(storedRecords.map((stored) => stored.record))
}

async function loadTexts(context) {
  return buildShoppingList(await loadItems(context)).map((entry) => entry.text)
}

test.each([
  ["replaces its earlier amount", ["4 eggs"], PIE, ["4 eggs"]],
  ["keeps its other lines", ["1 leek"], PIE, ["1 egg", "1 leek"]],
  ["adds up a food that it lists twice", ["1 egg", "1 egg"], PIE, ["2 eggs"]],
  ["adds to a namesake's amount", ["4 eggs"], { id: "other", title: "Pie" }, ["5 eggs"]],
])("adding a recipe %s", async (_, rawLines, recipe, expected) => {
  const context = createWriteContext()
  await addShoppingItems(context, ["1 egg"], PIE)
  await addShoppingItems(context, rawLines, recipe)
  expect(await loadTexts(context)).toEqual(expected)
})

test("two concurrent adds of a recipe store it once", async () => {
  const context = createWriteContext()
  await Promise.all([1, 2].map(() => addShoppingItems(context, ["1 egg"], PIE)))
  expect(await loadTexts(context)).toEqual(["1 egg"])
})

test("restored items return to their positions", async () => {
  const context = createWriteContext()
  await addShoppingItems(context, ["tea", "jam"])
  const [firstItem] = await loadItems(context)
  await deleteRecords(context.records, "shoppingItem", [firstItem.id])
  await restoreShoppingItems(context.records, [firstItem])
  expect(await loadTexts(context)).toEqual(["tea", "jam"])
})

test("reports a failed write", async () => {
  const context = createWriteContext()
  context.services.storage.updateItems = () => Promise.reject(new Error("ENOSPC"))
  expect(await addShoppingItems(context, ["tea"])).toEqual({ kind: "storage-full" })
})
