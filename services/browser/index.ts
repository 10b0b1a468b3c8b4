import type { Services } from "../contracts"
import type { CoreServices } from "../contracts/core"
import { clipboard } from "../expo/clipboard"
import { imagePicker } from "../expo/imagePicker"
import { system } from "../expo/system"
import { createCookingServices } from "./cooking"
import { createExtensionServices } from "./extension"
import { createImportingServices } from "./importing"
import { createScanServices } from "./scan"
import { createSharingServices } from "./sharing"
import { createSyncServices } from "./sync"
import { createTransferServices } from "./transfer"
import { createBrowserImageStore } from "./images/imageStore"
import { createBrowserStorage } from "./storage"

export function createBrowserServices(): Services {
  const core = {
    storage: createBrowserStorage(),
    images: createBrowserImageStore(),
    system,
    imagePicker,
    clipboard,
  } satisfies CoreServices
  const importing = createImportingServices()
  return {
    ...core,
    ...createCookingServices(core),
    ...importing,
    ...createExtensionServices(importing.links),
    ...createScanServices(),
    ...createSharingServices(core),
    ...createSyncServices(core),
    ...createTransferServices(),
  }
}
