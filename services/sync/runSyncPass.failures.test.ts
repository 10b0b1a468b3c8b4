import { getRecordKey } from "@/services/records/storedRecord"
import { createSyncDevice, syncInOrder } from "@/test/builders/syncDevice"
import { createMemoryDrive } from "@/test/fakes/memoryDrive"
import { beforeEach, expect, it } from "vitest"

const HASH = "0".repeat(32)
const RECIPE_ID = "phone-1"
const FILE_NAME = `${RECIPE_ID}.${HASH}.json`

let drive
let phone
let tablet

beforeEach(async () => {
  drive = createMemoryDrive()
  phone = createSyncDevice("phone", drive)
  tablet = createSyncDevice("tablet", drive)
  await phone.addRecipe({ title: "Stew" })
})

async function createDriveFile(name, content) {
  const bytes = new TextEncoder().encode(content)
  return (await drive.createFile({ name, mimeType: "application/json", bytes })).value.id
}

function listFileIds() {
  return drive.inspectFiles().map(({ id }) => id)
}

it.each(["listPage", "createFolder", "createFile"])(
  "keeps every local recipe where %s fails in the first sync",
  async (failingMethod) => {
    drive.injectFault = (method) => method === failingMethod && { kind: "timeout" }
    expect((await phone.runSync()).failure).toBe("timeout")
    expect(await phone.listTitles()).toEqual(["Stew"])
  },
)

it("still downloads from a full Drive", async () => {
  await phone.runSync()
  await tablet.addRecipe({ title: "Scones", categoryNames: ["Baking"] })
  drive.injectFault = (method) => method === "createFile" && { kind: "drive-full" }
  expect(await tablet.runSync()).toMatchObject({ failure: "drive-full", addedTitles: ["Stew"] })
})

it("deletes no file whose content the device failed to store", async () => {
  await syncInOrder(phone, tablet)
  await tablet.renameRecipe(RECIPE_ID, "Beef Stew")
  await phone.renameRecipe(RECIPE_ID, "Lamb Stew")
  await phone.runSync()
  const fileIds = listFileIds()
  tablet.services.storage.writeError = new Error("QuotaExceededError")
  await expect(tablet.runSync()).rejects.toThrow("QuotaExceededError")
  expect(listFileIds()).toEqual(fileIds)
})

it.each([
  ["truncated JSON", '{"format":1,', "invalid"],
  ["another record", '{"format":1,"id":"other","versions":[],"replaced":[]}', "invalid"],
  ["over 2 MB", `{"format":2${" ".repeat(2_000_000)}}`, "invalid"],
  ["a later format", '{"format":2}', "newer-format"],
])("skips, reports and keeps a file that holds %s", async (_description, content, reason) => {
  const fileId = await createDriveFile(FILE_NAME, content)
  expect(await phone.runSync()).toMatchObject({ failure: undefined, skipReasons: [reason] })
  expect(listFileIds()).toContain(fileId)
})

it("downloads an unreadable file only once", async () => {
  await createDriveFile(FILE_NAME, "")
  await syncInOrder(phone, phone)
  expect(drive.calls.filter((method) => method === "downloadFile")).toHaveLength(1)
})

it("uploads nothing beside a file of a later format", async () => {
  const fileId = await createDriveFile(FILE_NAME, '{"format":2}')
  await phone.runSync()
  expect(listFileIds()).toEqual([fileId])
})

it("ignores a file with a foreign name", async () => {
  const fileId = await createDriveFile("notes.txt", "Buy butter")
  expect((await phone.runSync()).skipReasons).toEqual([])
  expect(listFileIds()).toContain(fileId)
})

it("restores a record that was damaged on the device", async () => {
  await phone.runSync()
  phone.services.storage.items.set(getRecordKey("recipe", RECIPE_ID), "{")
  await phone.runSync()
  expect(await phone.listTitles()).toEqual(["Stew"])
})

it("refuses an image whose content does not match its name", async () => {
  await createDriveFile(`${HASH}.jpg`, "other content")
  await phone.addRecipe({}, { imageRef: `${HASH}.jpg` })
  expect((await phone.runSync()).skipReasons).toEqual(["invalid"])
  expect(phone.services.images.files.size).toBe(0)
})

it("uploads a recipe whose picture cannot be read on the device", async () => {
  await phone.addRecipe({ title: "Scones" }, { imageRef: await phone.addImage("scones") })
  phone.services.images.readImageBytes = () => Promise.reject(new Error("NotReadableError"))
  await syncInOrder(phone, tablet)
  expect(await tablet.listTitles()).toEqual(["Scones", "Stew"])
})
