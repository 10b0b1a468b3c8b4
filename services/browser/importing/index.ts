import type { CoreServices } from "../../contracts/core"
import type { ImportingServices } from "../../contracts/importing"

export function createImportingServices(_core: CoreServices): ImportingServices {
  return {}
}
