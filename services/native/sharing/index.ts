import type { SharingServices } from "../../contracts/sharing"
import { hashBytes } from "../../expo/hashBytes"
import { printer } from "./printer"
import { sharing } from "./sharing"

export function createSharingServices(): SharingServices {
  return { printer, sharing, hashBytes }
}
