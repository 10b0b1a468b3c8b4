import type { SharingServices } from "../../contracts/sharing"
import { hashBytes } from "../../expo/hashBytes"
import { createBrowserPrinter } from "./printer"
import { type SharingDependencies, createBrowserSharing } from "./sharing"

export function createSharingServices(core: SharingDependencies): SharingServices {
  return { printer: createBrowserPrinter(), sharing: createBrowserSharing(core), hashBytes }
}
