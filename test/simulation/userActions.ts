import { saveEditedRecipe } from "@/services/records/draftWrites"
import {
  discardEarlierVersion,
  markRecipeCooked,
  promoteEarlierVersion,
  restoreRecipe,
} from "@/services/records/recipeWrites"
import { deleteRecords } from "@/services/records/recordWrites"
import { getRecordKey } from "@/services/records/storedRecord"
import { loadTrashEntries } from "@/services/records/trash"
import assert from "node:assert/strict"
import type { SimulatedDevice, World } from "./world"

function listStoredVersions(device: SimulatedDevice, id: string) {
  const text = device.services.storage.items.get(getRecordKey("recipe", id))
  return text ? JSON.parse(text).record.versions : []
}

/** Adds the version that `device` has just written to the history, and checks that it is displayed. */
async function recordWrite(world: World, device: SimulatedDevice, id: string, seenRevs: string[]) {
  const { recipeIdsByRev, replacedRevs } = world.history
  const version = listStoredVersions(device, id).find(({ rev }) => !recipeIdsByRev.has(rev))
  recipeIdsByRev.set(version.rev, id)
  for (const rev of seenRevs) replacedRevs.add(rev)
  const displayed = (await device.loadRecipes()).find((recipe) => recipe.id === id)
  assert.equal(displayed?.rev, version.deleted ? undefined : version.rev, "hidden edit")
}

async function addRecipe(world: World, device: SimulatedDevice) {
  const { random } = world
  const imageRef = random.nextBoolean(0.4)
    ? await device.addImage(random.pickItem(["stew", "cake", "soup"]))
    : undefined
  const categoryNames = random.pickItem([[], [], ["Suppers"]])
  await recordWrite(world, device, await device.addRecipe({ categoryNames }, { imageRef }), [])
}

async function openEditor({ random }: World, device: SimulatedDevice) {
  device.openedRecipe = random.pickItem(await device.loadRecipes())
}

async function saveEdit(world: World, device: SimulatedDevice) {
  if (!device.openedRecipe) await openEditor(world, device)
  if (!device.openedRecipe) return
  const { id, rev } = device.openedRecipe
  device.openedRecipe = undefined
  const draft = { title: device.services.system.createId(), ingredients: [], steps: [] }
  const imageRef = world.random.nextBoolean(0.2) ? await device.addImage(draft.title) : undefined
  await saveEditedRecipe(device, { id, draft, imageRef, sourceType: "manual" }, rev)
  await recordWrite(world, device, id, [rev])
}

async function deleteRecipe(world: World, device: SimulatedDevice) {
  const recipe = world.random.pickItem(await device.loadRecipes())
  if (!recipe) return
  const heldRevs = listStoredVersions(device, recipe.id).map(({ rev }) => rev)
  await deleteRecords(device.records, "recipe", [recipe.id])
  await recordWrite(world, device, recipe.id, heldRevs)
}

async function restoreFromTrash(world: World, device: SimulatedDevice) {
  const entry = world.random.pickItem(await loadTrashEntries(device.services.storage))
  if (!entry) return
  const tombstones = listStoredVersions(device, entry.id).filter(({ deleted }) => deleted)
  const seenRevs = [entry.version, ...tombstones].map(({ rev }) => rev)
  await restoreRecipe(device, entry.id)
  await recordWrite(world, device, entry.id, seenRevs)
}

async function resolveConflict(world: World, device: SimulatedDevice) {
  const recipe = (await device.loadRecipes()).find((item) => item.earlierVersions.length > 0)
  if (!recipe) return
  const earlierRev = recipe.earlierVersions[0].rev
  if (world.random.nextBoolean(0.5)) {
    await promoteEarlierVersion(device.records, recipe.id, earlierRev)
    await recordWrite(world, device, recipe.id, [earlierRev])
  } else {
    await discardEarlierVersion(device.records, recipe.id, earlierRev)
    await recordWrite(world, device, recipe.id, [earlierRev, recipe.rev])
  }
}

async function cookRecipe({ random, history }: World, device: SimulatedDevice) {
  const recipe = random.pickItem(await device.loadRecipes())
  if (!recipe) return
  await markRecipeCooked(device.records, recipe.id)
  const previousTime = history.cookedTimesById.get(recipe.id) ?? 0
  history.cookedTimesById.set(recipe.id, Math.max(previousTime, device.services.system.time))
}

/** Each action with its relative frequency. */
export const USER_ACTIONS = [
  [addRecipe, 3],
  [openEditor, 3],
  [saveEdit, 8],
  [deleteRecipe, 2],
  [restoreFromTrash, 1],
  [resolveConflict, 2],
  [cookRecipe, 2],
] as const
