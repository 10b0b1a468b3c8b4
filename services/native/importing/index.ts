import { Platform } from "react-native"
import type { ImportingServices } from "../../contracts/importing"
import { createDirectLinkFetcher } from "../../links/createDirectLinkFetcher"
import { androidTextModel } from "./androidTextModel"
import { appleTextModel } from "./appleTextModel"
import { incomingShares } from "./incomingShares"

export function createImportingServices(): ImportingServices {
  return {
    // Expo installs its streaming implementation as the global `fetch`.
    links: createDirectLinkFetcher(fetch),
    textModel: Platform.OS === "ios" ? appleTextModel : androidTextModel,
    incomingShares,
  }
}
