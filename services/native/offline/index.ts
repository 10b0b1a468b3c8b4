import type { CoreServices } from "../../contracts/core"
import type { OfflineServices } from "../../contracts/offline"

export function createOfflineServices(_core: CoreServices): OfflineServices {
  return {}
}
