import type { ImportingServices } from "../../contracts/importing"
import { browserLinkFetcher } from "./linkFetcher"

export function createImportingServices(): ImportingServices {
  return { links: browserLinkFetcher }
}
