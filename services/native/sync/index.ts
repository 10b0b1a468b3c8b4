import type { CoreServices } from "../../contracts/core"
import type { SyncServices } from "../../contracts/sync"

export function createSyncServices(_core: CoreServices): SyncServices {
  return {}
}
