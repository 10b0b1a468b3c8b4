import { RECORD_TYPES } from "@/kitchen/records/parseRecord"
import { parseJsonBytes } from "@/services/drive/sendRequest"
import assert from "node:assert/strict"
import type { MemoryDrive } from "../fakes/memoryDrive"
import type { SimulatedDevice, World } from "./world"

export function listDriveRecords(drive: MemoryDrive) {
  return drive
    .inspectFiles()
    .filter(({ name }) => !name.endsWith(".jpg"))
    .map(({ id, bytes }) => ({ ...parseJsonBytes(bytes), fileId: id }))
}

async function loadAllRecords(device: SimulatedDevice) {
  const loaded = await Promise.all(RECORD_TYPES.map((type) => device.records.loadRecords(type)))
  const storedRecords = loaded.flatMap((result) => result.storedRecords)
  return Object.fromEntries(storedRecords.map(({ record }) => [record.id, record]))
}

/** Holds at every moment, so that losing a device loses nothing that it had uploaded. */
export function assertDriveKeptVersions({ drive, history }: World) {
  if (history.hasTrashedFolder) return
  const knownRevs = listDriveRecords(drive).flatMap(({ versions, replaced }) => [
    ...versions.map(({ rev }) => rev),
    ...replaced,
  ])
  for (const rev of history.deletedFileRevs) assert(knownRevs.includes(rev), "lost upload")
}

function assertHistoryKept({ history }: World, recordsById) {
  for (const [rev, id] of history.recipeIdsByRev) {
    const record = recordsById[id]
    const isTrashedClip = !record && history.hasTrashedFolder && history.clippedRevs.has(rev)
    const isHeld = record?.versions.some((version) => version.rev === rev)
    if (history.replacedRevs.has(rev)) assert(!isHeld, "returned delete or replaced version")
    else assert(isHeld || isTrashedClip, "lost edit")
  }
  for (const [id, cookedTime] of history.cookedTimesById) {
    assert.equal(Date.parse(recordsById[id].lastCookedAt), cookedTime, "lost cooking time")
  }
}

function assertNoDuplicates({ drive }: World, recordsById) {
  const fileRecordIds = listDriveRecords(drive).map(({ id }) => id)
  assert.deepEqual(
    fileRecordIds.sort(),
    Object.keys(recordsById).sort(),
    "duplicate or missing file",
  )
}

function assertImagesKept({ drive, devices }: World, recordsById) {
  const versions = Object.values(recordsById).flatMap((record) => record.versions)
  for (const imageRef of versions.flatMap((version) => version.imageRef ?? [])) {
    const files = drive.inspectFiles().filter(({ name }) => name === imageRef)
    assert.equal(files.length, 1, "duplicate or missing image file")
    for (const { services } of devices) assert(services.images.files.has(imageRef), "lost image")
  }
}

/** Holds once every device has synced without faults. */
export async function assertConverged(world: World) {
  const [recordsById, ...otherCopies] = await Promise.all(world.devices.map(loadAllRecords))
  for (const copy of otherCopies) assert.deepEqual(copy, recordsById, "disagreement")
  assertHistoryKept(world, recordsById)
  assertNoDuplicates(world, recordsById)
  assertImagesKept(world, recordsById)
}
