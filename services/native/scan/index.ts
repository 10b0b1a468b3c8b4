import type { CoreServices } from "../../contracts/core"
import type { ScanServices } from "../../contracts/scan"

export function createScanServices(_core: CoreServices): ScanServices {
  return {}
}
