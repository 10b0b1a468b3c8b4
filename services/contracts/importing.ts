import type { LinkFetcher } from "./links"
import type { Unsubscribe } from "./storage"
import type { TextModel } from "./textModel"

export interface IncomingShares {
  /** Reports each text or link from another app once, including the one that launched this app. */
  subscribeToText(listener: (text: string) => void): Unsubscribe
}

export interface ImportingServices {
  links: LinkFetcher
  textModel: TextModel
  /** Absent in a browser, which other apps' Share menus do not list. */
  incomingShares?: IncomingShares
}
