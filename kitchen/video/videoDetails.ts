export interface VideoDetails {
  /** "" for a post that has only a text, as on TikTok and Instagram. */
  title: string
  description: string
  thumbnailUrl?: string
  captionsUrl?: string
}

export type VideoDetailsFailure =
  /** A bot check, a login or consent wall, or a description that is cut short. */
  | { kind: "description-withheld" }
  /** The video is deleted or private. */
  | { kind: "video-unavailable" }

export type VideoDetailsResult = { kind: "ok"; details: VideoDetails } | VideoDetailsFailure
