import type { CoreServices } from "./core"
import type { CookingServices } from "./cooking"
import type { ExtensionServices } from "./extension"
import type { ImportingServices } from "./importing"
import type { ScanServices } from "./scan"
import type { SharingServices } from "./sharing"
import type { SyncServices } from "./sync"
import type { TransferServices } from "./transfer"

/** Everything that an entry point hands to the app. */
export type Services = CoreServices &
  CookingServices &
  ExtensionServices &
  ImportingServices &
  ScanServices &
  SharingServices &
  SyncServices &
  TransferServices
