import { type SyncDevice, createSyncDevice } from "../builders/syncDevice"
import { type MemoryDrive, createMemoryDrive } from "../fakes/memoryDrive"
import { type Random, createRandom } from "./random"
import { type Scheduler, createScheduler } from "./scheduler"

/** What the users did, recorded without the merge code. The invariants compare against it. */
export interface History {
  /** Every save and delete. */
  recipeIdsByRev: Map<string, string>
  /** The versions that a user saw and then replaced. Every other version must survive. */
  replacedRevs: Set<string>
  cookedTimesById: Map<string, number>
  /** Versions that the browser button wrote. At first Drive holds their only copy. */
  clippedRevs: Set<string>
  /** The versions held by the files that sync deleted. */
  deletedFileRevs: Set<string>
  hasTrashedFolder: boolean
}

export interface SimulatedDevice extends SyncDevice {
  isOffline: boolean
  /** The version that is open in the editor. */
  openedRecipe?: { id: string; rev: string }
}

export interface World {
  random: Random
  scheduler: Scheduler
  drive: MemoryDrive
  devices: SimulatedDevice[]
  history: History
}

export function createWorld(seed: number): World {
  const random = createRandom(seed)
  const drive = createMemoryDrive()
  drive.pageSize = random.pickItem([3, 7, 1000])
  return {
    random,
    drive,
    scheduler: createScheduler(random),
    devices: ["phone", "tablet", "computer"].map((name) => ({
      ...createSyncDevice(name, drive),
      isOffline: false,
    })),
    history: {
      recipeIdsByRev: new Map(),
      replacedRevs: new Set(),
      cookedTimesById: new Map(),
      clippedRevs: new Set(),
      deletedFileRevs: new Set(),
      hasTrashedFolder: false,
    },
  }
}
