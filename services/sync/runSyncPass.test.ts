import { saveEditedRecipe } from "@/services/records/draftWrites"
import { deleteRecords } from "@/services/records/recordWrites"
import { addShoppingItems } from "@/services/records/shoppingWrites"
import { loadTrashEntries } from "@/services/records/trash"
import { createDraft } from "@/test/builders/recipe"
import { createSyncDevice, syncInOrder } from "@/test/builders/syncDevice"
import { createMemoryDrive } from "@/test/fakes/memoryDrive"
import { beforeEach, describe, expect, it } from "vitest"

let drive
let phone
let tablet

beforeEach(() => {
  drive = createMemoryDrive()
  phone = createSyncDevice("phone", drive)
  tablet = createSyncDevice("tablet", drive)
})

function listPaths() {
  return drive
    .inspectFiles()
    .map(({ path }) => path.replace(/[0-9a-f]{32}/, "HASH").replace(/phone-\d+/, "ID"))
    .sort()
}

async function listCallsOfSync(device) {
  const callCount = drive.calls.length
  await device.runSync()
  return drive.calls.slice(callCount)
}

describe("the layout in Drive", () => {
  it("keeps only one JSON file for each recipe in the top folder", async () => {
    await phone.addRecipe(
      { categoryNames: ["Suppers"] },
      { imageRef: await phone.addImage("stew") },
    )
    await deleteRecords(phone.records, "recipe", [await phone.addRecipe({})])
    await addShoppingItems(phone, ["1 pint milk"])
    await phone.runSync()
    expect(listPaths()).toEqual([
      "Recipe Box/Categories/ID.HASH.category.json",
      "Recipe Box/Deleted/ID.HASH.deleted",
      "Recipe Box/ID.HASH.json",
      "Recipe Box/Pictures/HASH.jpg",
      "Recipe Box/Shopping list/ID.HASH.shoppingItem.json",
    ])
  })

  it("writes to the oldest of two Recipe Box folders, and keeps both", async () => {
    await drive.createFolder("Recipe Box")
    const newerFolder = await drive.createFolder("Recipe Box")
    await phone.addRecipe({})
    await phone.runSync()
    expect(drive.inspectFolders()).toHaveLength(2)
    drive.trashFile(newerFolder.value.id)
    expect(listPaths()).toHaveLength(1)
  })
})

describe("changes", () => {
  it("leaves one recipe and one file after a rename", async () => {
    const id = await phone.addRecipe({ title: "Stew" })
    await syncInOrder(phone, tablet)
    await phone.renameRecipe(id, "Lamb Stew")
    await syncInOrder(phone, tablet)
    expect(await tablet.listTitles()).toEqual(["Lamb Stew"])
    expect(listPaths()).toHaveLength(1)
  })

  it("removes a deleted recipe from both devices and from the top folder", async () => {
    const id = await phone.addRecipe({})
    await syncInOrder(phone, tablet)
    await deleteRecords(phone.records, "recipe", [id])
    await syncInOrder(phone, tablet, phone)
    expect([await phone.listTitles(), await tablet.listTitles()]).toEqual([[], []])
    expect(listPaths()).toEqual(["Recipe Box/Deleted/ID.HASH.deleted"])
  })

  it("puts an edit that loses to a later delete in the trash", async () => {
    const id = await phone.addRecipe({})
    await syncInOrder(phone, tablet)
    await tablet.renameRecipe(id, "Lamb Stew")
    phone.services.system.time += 60_000
    await deleteRecords(phone.records, "recipe", [id])
    await syncInOrder(phone, tablet)
    const [entry] = await loadTrashEntries(tablet.services.storage)
    expect(entry.version.title).toBe("Lamb Stew")
  })

  it("reports the recipes that were added and updated", async () => {
    const id = await phone.addRecipe({})
    await syncInOrder(phone, tablet)
    await phone.renameRecipe(id, "Lamb Stew")
    await phone.addRecipe({ title: "Scones" })
    await phone.runSync()
    const report = await tablet.runSync()
    expect(report).toMatchObject({ addedTitles: ["Scones"], updatedTitles: ["Lamb Stew"] })
  })

  it("uploads a sample only after its first edit", async () => {
    const id = await phone.addRecipe({}, { sourceType: "sample" })
    await phone.runSync()
    expect(listPaths()).toEqual([])
    const [{ rev }] = await phone.loadRecipes()
    await saveEditedRecipe(phone, { id, draft: createDraft(), sourceType: "sample" }, rev)
    await phone.runSync()
    expect(listPaths()).toHaveLength(1)
  })
})

describe("requests", () => {
  beforeEach(async () => {
    for (let index = 0; index < 30; index++) await phone.addRecipe({})
    await phone.runSync()
  })

  it("only lists where nothing changed", async () => {
    expect(await listCallsOfSync(phone)).toEqual(["listPage"])
  })

  it("adds an upload and a delete for an edited recipe", async () => {
    await phone.renameRecipe("phone-1", "Beef Stew")
    await phone.renameRecipe("phone-1", "Lamb Stew")
    expect(await listCallsOfSync(phone)).toEqual(["listPage", "createFile", "deleteFile"])
  })

  it("resumes an interrupted first sync where it stopped", async () => {
    const lastSuccessfulCall = drive.calls.length + 1 + 10
    drive.injectFault = () => drive.calls.length > lastSuccessfulCall && { kind: "offline" }
    await tablet.runSync()
    drive.injectFault = undefined
    expect(await listCallsOfSync(tablet)).toEqual(["listPage", ...Array(20).fill("downloadFile")])
  })

  it("runs four transfers at a time", async () => {
    const activeCounts = []
    let activeCount = 0
    async function downloadFile(fileId) {
      activeCounts.push(++activeCount)
      await new Promise(setImmediate)
      activeCount--
      return drive.downloadFile(fileId)
    }
    await tablet.runSync({ drive: { ...drive, downloadFile } })
    expect(Math.max(...activeCounts)).toBe(4)
  })
})

describe("images", () => {
  it("transfers the picture and the scanned pages", async () => {
    const pages = [{ id: "page-1", imageRef: await phone.addImage("page"), ocrText: "" }]
    await phone.addRecipe({}, { imageRef: await phone.addImage("stew"), pages })
    await syncInOrder(phone, tablet)
    expect(tablet.services.images.files).toEqual(phone.services.images.files)
  })

  it("uploads no recipe whose picture failed to upload", async () => {
    await phone.addRecipe({}, { imageRef: await phone.addImage("stew") })
    const faults = [{ kind: "rejected" }]
    drive.injectFault = (method) => method === "createFile" && faults.shift()
    await phone.runSync()
    expect(listPaths()).toEqual([])
  })

  it("downloads every recipe before any picture", async () => {
    await phone.addRecipe({}, { imageRef: await phone.addImage("stew") })
    await phone.runSync()
    const phases = []
    await tablet.runSync({ onProgress: ({ phase }) => phases.push(phase) })
    expect(phases).toEqual(["recipe", "image"])
  })
})
