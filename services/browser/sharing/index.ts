import type { CoreServices } from "../../contracts/core"
import type { SharingServices } from "../../contracts/sharing"
import { hashBytes } from "../../expo/hashBytes"
import { createBrowserPrinter } from "./printer"
import { createBrowserSharing } from "./sharing"

export function createSharingServices(core: CoreServices): SharingServices {
  return {
    printer: createBrowserPrinter(),
    sharing: createBrowserSharing(core),
    hashBytes,
  }
}
