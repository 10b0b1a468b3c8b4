import type { LinkFetcher } from "./links"

export interface ImportingServices {
  links: LinkFetcher
}
