import type { Services } from "../contracts"
import type { CoreServices } from "../contracts/core"
import { clipboard } from "../expo/clipboard"
import { imagePicker } from "../expo/imagePicker"
import { system } from "../expo/system"
import { createCookingServices } from "./cooking"
import { createImportingServices } from "./importing"
import { createScanServices } from "./scan"
import { createSharingServices } from "./sharing"
import { createSyncServices } from "./sync"
import { createTransferServices } from "./transfer"
import { createNativeImageStore } from "./imageStore"
import { createNativeStorage } from "./storage"

export function createNativeServices(): Services {
  const core: CoreServices = {
    storage: createNativeStorage(),
    images: createNativeImageStore(),
    system,
    imagePicker,
    clipboard,
  }
  return {
    ...core,
    ...createCookingServices(core),
    ...createImportingServices(),
    ...createScanServices(),
    ...createSharingServices(),
    ...createSyncServices(core),
    ...createTransferServices(),
  }
}
