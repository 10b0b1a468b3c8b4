import type { ImportingServices } from "../../contracts/importing"
import { createDirectLinkFetcher } from "../../links/createDirectLinkFetcher"

export function createImportingServices(): ImportingServices {
  // Expo installs its streaming implementation as the global `fetch`.
  return { links: createDirectLinkFetcher(fetch) }
}
