import type { CoreServices } from "../../contracts/core"
import type { SharingServices } from "../../contracts/sharing"

export function createSharingServices(_core: CoreServices): SharingServices {
  return {}
}
