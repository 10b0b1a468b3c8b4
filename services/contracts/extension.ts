import type { Unsubscribe } from "./storage"

export interface VideoHandoff {
  kind: "video"
  url: string
  title: string
  description: string
}

/** What the browser button passes in the app's address. Any site can forge one. */
export type Handoff = { kind: "bundle"; json: string } | VideoHandoff

export type ReceivedHandoff = Handoff | { kind: "invalid" }

export interface ExtensionServices {
  /** Absent on a phone. */
  handoffs?: {
    /** Reports each handoff once, including the one that the app was opened with. */
    subscribe(listener: (handoff: ReceivedHandoff) => void): Unsubscribe
  }
}
