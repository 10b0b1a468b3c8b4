import { createBackupBytes, restoreBackupBytes } from "@/test/builders/backup"
import { createRecipeFields } from "@/test/builders/recipe"
import { createRecipeEntries } from "@/test/builders/storedRecipes"
import { createWriteContext } from "@/test/builders/writeContext"
import { strFromU8, unzipSync } from "fflate"
import { expect, test, vi } from "vitest"
import { writeBackup } from "./writeBackup"

const KEY = "record/recipe/recipe-1"
const NEWER_RECORD = { format: 2, id: "recipe-1", revisions: ["Scones"] }

function createContext(storedText) {
  const context = createWriteContext()
  context.services.storage.items.set(KEY, storedText)
  return context
}

function serializeRecipe(overrides = {}) {
  return createRecipeEntries([createRecipeFields({}, overrides)])[0][1]
}

async function readEntry(context, name) {
  return strFromU8(unzipSync(await createBackupBytes(context))[name])
}

test("Drive file ids stay on the device", async () => {
  const stored = { ...JSON.parse(serializeRecipe()), remoteFileId: "private" }
  const text = await readEntry(createContext(JSON.stringify(stored)), "records/recipe/1.json")
  expect(JSON.parse(text)).toEqual([stored.record])
})

test("a record of a later format is written as it is", async () => {
  const context = createContext(JSON.stringify({ record: NEWER_RECORD }))
  expect(JSON.parse(await readEntry(context, "records/recipe/1.json"))).toEqual([NEWER_RECORD])
})

test("a restore reports a record of a later format", async () => {
  const bytes = await createBackupBytes(createContext(JSON.stringify({ record: NEWER_RECORD })))
  const { summary } = await restoreBackupBytes(createWriteContext(), bytes)
  expect(summary).toMatchObject({ newerFormatCount: 1, damagedRecordCount: 0 })
})

test("an unreadable value that is not yet quarantined is written as it is", async () => {
  const text = await readEntry(createContext('{"record":'), "quarantine.json")
  expect(JSON.parse(text)).toEqual([[`quarantine/${KEY}`, '{"record":']])
})

test("the readable pages hold the notes", async () => {
  const context = createContext(serializeRecipe({ notes: "Use a deep tin." }))
  expect(await readEntry(context, "My Recipes.html")).toContain("Use a deep tin.")
})

test("an image that is not on the device is counted", async () => {
  const { services } = createContext(serializeRecipe({ imageRef: `${"0".repeat(32)}.jpg` }))
  const ignoreCall = async () => {}
  expect(await writeBackup(services, ignoreCall, ignoreCall)).toEqual({ missingImageCount: 1 })
})

test("an image is written as one chunk with its ref, so that a browser does not copy it", async () => {
  const imageRef = `${"0".repeat(32)}.jpg`
  const { services } = createContext(serializeRecipe({ imageRef }))
  services.images.files.set(imageRef, Uint8Array.of(1, 2, 3))
  const write = vi.fn(async () => {})
  await writeBackup(services, write, async () => {})
  expect(write).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3), imageRef)
})
