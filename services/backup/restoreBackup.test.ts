import { CancelledError } from "@/kitchen/text/progress"
import { createBackupBytes, replaceZipEntry, restoreBackupBytes } from "@/test/builders/backup"
import { createWriteContext } from "@/test/builders/writeContext"
import { createFakeSystem } from "@/test/fakes/fakeSystem"
import fc from "fast-check"
import { unzipSync, zipSync } from "fflate"
import { readFileSync } from "node:fs"
import { describe, expect, test } from "vitest"
import { addRecipes } from "../records/draftWrites"
import { deleteRecords, patchRecords } from "../records/recordWrites"
import { addSampleRecipes } from "../records/sampleWrites"
import { loadTrashEntries } from "../records/trash"
import { loadStorageSnapshot } from "./loadStorageSnapshot"

const FORMAT_1_BACKUP = new Uint8Array(readFileSync("test/fixtures/format-1/backup.zip"))
const PHOTO_REF = "bd2713636af723cbf6d109c5a334e318.jpg"
const PAGE_REF = "297c44795211f2043dfe6087c28e7c41.jpg"

function createDevice(idPrefix = "device") {
  const device = createWriteContext()
  device.services.system.createId = createFakeSystem(idPrefix).createId
  return device
}

async function createRestoredDevice(bytes = FORMAT_1_BACKUP, idPrefix?) {
  const device = createDevice(idPrefix)
  const result = await restoreBackupBytes(device, bytes)
  return { ...device, result }
}

function getContents({ services }) {
  return { items: new Map(services.storage.items), images: new Map(services.images.files) }
}

async function loadTitles(device) {
  return (await device.loadRecipes()).map(({ title }) => title).sort()
}

test("a backup of format 1 opens whole", async () => {
  const { services } = await createRestoredDevice()
  expect([...services.images.files.keys()]).toEqual([PHOTO_REF, PAGE_REF])
  expect(await loadStorageSnapshot(services.storage)).toMatchObject({
    categories: [{ id: "id-1", name: "Puddings" }],
    recipes: [
      {
        title: "Crème Caramel",
        categoryIds: ["id-1"],
        baseServings: 6,
        steps: ["Melt the sugar.", "Pour on the custard and bake."],
        notes: "Chill it overnight.",
        imageRef: PHOTO_REF,
        isFavorite: true,
        lastCookedAt: "2027-01-01T12:00:00.000Z",
        earlierVersions: [{ notes: "Chill it first." }],
      },
      {
        title: "Plum Jam",
        yieldText: "makes 2 1/2 cups",
        ingredients: [{ raw: "1 lb plums" }, { raw: "1¼ cups sugar", doubtful: true }],
        pages: [{ imageRef: PAGE_REF, ocrText: "Plum Jam" }],
      },
    ],
    recordsByType: {
      recipe: [{ id: "caramel" }, { id: "jam" }, { id: "toast", versions: [{ deleted: true }] }],
      shoppingItem: [{ versions: [{ raw: "2 lemons" }] }],
    },
    quarantine: [["quarantine/record/recipe/stew/0", '{"record":{"format":1,"id":"st']],
  })
})

describe("on an empty device", () => {
  test("any box is restored identically", async () => {
    const text = fc.string({ unit: "binary", minLength: 1 })
    const draft = fc.record({ title: text, ingredients: fc.array(text), steps: fc.array(text) })
    const property = fc.asyncProperty(
      fc.array(draft, { maxLength: 250, size: "max" }),
      async (drafts) => {
        const original = await createRestoredDevice()
        const inputs = drafts.map((item, index) => ({
          id: `${index}`,
          draft: item,
          sourceType: "manual",
        }))
        await addRecipes(original, inputs)
        const restored = await createRestoredDevice(await createBackupBytes(original))
        expect(getContents(restored)).toEqual(getContents(original))
      },
    )
    await fc.assert(property, { seed: 1, numRuns: 4 })
  })

  test("a backup that was zipped again inside a directory is restored", async () => {
    const restored = await createRestoredDevice(
      zipSync({ "My backup": unzipSync(FORMAT_1_BACKUP) }),
    )
    expect(getContents(restored)).toEqual(getContents(await createRestoredDevice()))
  })

  test("a cancelled restore leaves nothing", async () => {
    const device = createDevice()
    await restoreBackupBytes(device, FORMAT_1_BACKUP, async (fraction) => {
      if (fraction === 1) throw new CancelledError()
    })
    expect(getContents(device)).toEqual(getContents(createDevice()))
  })

  test("full storage is reported", async () => {
    const device = createDevice()
    device.services.storage.writeError = new Error("ENOSPC")
    expect(await restoreBackupBytes(device, FORMAT_1_BACKUP)).toEqual({ kind: "storage-full" })
  })
})

describe("over an existing box", () => {
  test("a second restore changes nothing", async () => {
    const device = await createRestoredDevice()
    const expected = getContents(device)
    await restoreBackupBytes(device, FORMAT_1_BACKUP)
    expect(getContents(device)).toEqual(expected)
  })

  test("a newer edit stays", async () => {
    const device = await createRestoredDevice()
    await patchRecords(device.records, "recipe", ["jam"], { title: "Damson Jam" })
    await restoreBackupBytes(device, FORMAT_1_BACKUP)
    expect(await loadTitles(device)).toEqual(["Crème Caramel", "Damson Jam"])
  })

  test("concurrent edits are both kept", async () => {
    const phone = await createRestoredDevice(FORMAT_1_BACKUP, "phone")
    const tablet = await createRestoredDevice(FORMAT_1_BACKUP, "tablet")
    await patchRecords(phone.records, "recipe", ["jam"], { notes: "Phone" })
    await patchRecords(tablet.records, "recipe", ["jam"], { notes: "Tablet" })
    await restoreBackupBytes(phone, await createBackupBytes(tablet))
    const [, jam] = await phone.loadRecipes()
    expect(jam).toMatchObject({ notes: "Tablet", earlierVersions: [{ notes: "Phone" }] })
  })

  test("samples that both sides loaded are not doubled", async () => {
    const [phone, tablet] = [createDevice("phone"), createDevice("tablet")]
    await Promise.all([addSampleRecipes(phone), addSampleRecipes(tablet)])
    await restoreBackupBytes(phone, await createBackupBytes(tablet))
    expect(await loadTitles(phone)).toEqual(await loadTitles(tablet))
  })

  test("a recipe deleted long ago returns to Recently deleted with its image", async () => {
    const device = await createRestoredDevice()
    const { storage, images } = device.services
    await deleteRecords(device.records, "recipe", ["jam"])
    storage.items.delete("trash/jam")
    images.files.delete(PAGE_REF)

    await restoreBackupBytes(device, FORMAT_1_BACKUP)
    expect(await loadTitles(device)).toEqual(["Crème Caramel"])
    expect(await loadTrashEntries(storage)).toMatchObject([{ version: { title: "Plum Jam" } }])
    expect(images.files.has(PAGE_REF)).toBe(true)
  })
})

describe("with damaged contents", () => {
  test("an image that does not match its hash is reported and not stored", async () => {
    const bytes = replaceZipEntry(FORMAT_1_BACKUP, `images/${PHOTO_REF}`, "altered")
    const { result, services } = await createRestoredDevice(bytes)
    expect(result.summary).toMatchObject({ addedCount: 2, missingImageCount: 1 })
    expect([...services.images.files.keys()]).toEqual([PAGE_REF])
  })

  test("unreadable records are reported and do not block the rest", async () => {
    const bytes = replaceZipEntry(FORMAT_1_BACKUP, "records/category/1.json", "[{")
    const { result } = await createRestoredDevice(bytes)
    expect(result.summary).toMatchObject({ addedCount: 2, damagedRecordCount: 1 })
  })

  test("the quarantine entry cannot write other keys", async () => {
    const bytes = replaceZipEntry(FORMAT_1_BACKUP, "quarantine.json", '[["settings","{}"]]')
    const { services } = await createRestoredDevice(bytes)
    expect(services.storage.items.has("settings")).toBe(false)
  })
})
