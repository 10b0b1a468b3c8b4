import { createEmptyRecord, saveVersion } from "@/kitchen/records/record"
import { type Drive, FOLDER_MIME_TYPE } from "@/services/contracts/drive"
import { createUploader } from "@/services/drive/createUploader"
import { listAllFiles } from "@/services/drive/listAllFiles"
import { createRecordRepository } from "@/services/records/recordRepository"
import { createRecipeFields } from "../builders/recipe"
import type { DriveFault, DriveMethod } from "../fakes/memoryDrive"
import { listDriveRecords } from "./invariants"
import type { SimulatedDevice, World } from "./world"

const DAY_MS = 86_400_000
const FAULT_PROBABILITY = 0.04
const CLIPPED_FIELDS = createRecipeFields({ ingredients: [] })
const DRIVE_METHODS: DriveMethod[] = [
  "listPage",
  "createFolder",
  "createFile",
  "downloadFile",
  "deleteFile",
]
const FAULTS: DriveFault[] = [
  { kind: "timeout", isReplyLost: true },
  { kind: "offline", isReplyLost: true },
  { kind: "unavailable" },
  { kind: "unauthorized" },
  { kind: "drive-full" },
  { kind: "rejected" },
]

/** The drive as one process sees it: scheduled call by call, and failing at random. */
function connectToDrive(world: World, processName: string, isOffline: () => boolean): Drive {
  const { drive, random, scheduler, history } = world

  function callWithFaults(method: DriveMethod, parameters: unknown[]) {
    if (isOffline()) return { kind: "offline" }
    const fault = random.nextBoolean(FAULT_PROBABILITY) ? random.pickItem(FAULTS) : undefined
    drive.injectFault = () => fault
    if (method === "deleteFile") {
      const deletedRecord = listDriveRecords(drive).find(({ fileId }) => fileId === parameters[0])
      for (const { rev } of deletedRecord?.versions ?? []) history.deletedFileRevs.add(rev)
    }
    return drive[method](...parameters)
  }

  const methods = DRIVE_METHODS.map((method) => [
    method,
    (...parameters: unknown[]) => callWithFaults(method, parameters),
  ])
  return scheduler.interceptCalls(processName, Object.fromEntries(methods), DRIVE_METHODS)
}

function startSync(world: World, device: SimulatedDevice) {
  const { name, services } = device
  const { interceptCalls, startProcess } = world.scheduler
  const storage = interceptCalls(name, services.storage, ["listEntries", "updateItems"])
  const images = interceptCalls(name, services.images, ["readImageBytes", "writeImageBytes"])
  return startProcess(name, () =>
    device.runSync({
      drive: connectToDrive(world, name, () => device.isOffline),
      records: createRecordRepository(storage, services.system),
      services: { ...services, images },
    }),
  )
}

/** The browser button: it retries one record until an upload succeeds, and only creates files. */
function clipRecipe(world: World, device: SimulatedDevice) {
  const { history, scheduler } = world
  const id = device.services.system.createId()
  const stamp = device.records.createStamp()
  const record = saveVersion(createEmptyRecord(id), CLIPPED_FIELDS, [], stamp)
  history.recipeIdsByRev.set(stamp.rev, id)
  history.clippedRevs.add(stamp.rev)
  const drive = connectToDrive(world, id, () => false)

  async function uploadClip(): Promise<void> {
    const folders = await listAllFiles(drive, { mimeType: FOLDER_MIME_TYPE })
    if (folders.kind !== "ok") return uploadClip()
    const upload = await createUploader(drive, folders.value).uploadRecordFile("recipe", record)
    if (upload.kind !== "ok") return uploadClip()
  }

  return scheduler.startProcess(id, uploadClip)
}

function crashDevice({ scheduler }: World, device: SimulatedDevice) {
  scheduler.crashProcess(device.name)
}

function changeConnectivity({ random }: World, device: SimulatedDevice) {
  device.isOffline = random.nextBoolean(0.3)
}

function changeClock({ random }: World, device: SimulatedDevice) {
  device.services.system.time += random.pickItem([-400 * DAY_MS, -DAY_MS, 1, DAY_MS, 400 * DAY_MS])
}

function changeListingLag({ random, drive }: World) {
  drive.listingLag = random.pickItem([0, 0, 3, 10, 40])
}

/** Rare, so that most runs also check that sync never deletes Drive's only copy of a version. */
function trashFolder({ random, drive, history }: World) {
  const folder = random.pickItem(drive.inspectFolders())
  if (!folder || random.nextBoolean(0.7)) return
  drive.trashFile(folder.id)
  history.hasTrashedFolder = true
}

/** Each action with its relative frequency. */
export const ENVIRONMENT_ACTIONS = [
  [startSync, 30],
  [clipRecipe, 1],
  [crashDevice, 3],
  [changeConnectivity, 4],
  [changeClock, 4],
  [changeListingLag, 3],
  [trashFolder, 1],
] as const
