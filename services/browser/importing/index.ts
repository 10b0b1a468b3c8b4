import type { ImportingServices } from "../../contracts/importing"
import { chromeTextModel } from "./chromeTextModel"
import { browserLinkFetcher } from "./linkFetcher"

export function createImportingServices(): ImportingServices {
  return { links: browserLinkFetcher, textModel: chromeTextModel }
}
