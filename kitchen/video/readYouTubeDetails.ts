import { listValues } from "../reading/page/schemaValues"
import { isObject, isString } from "../records/guards"
import { parseJson } from "../text/parseJson"
import type { VideoDetailsResult } from "./videoDetails"

const PLAYER_RESPONSE_PREFIX = "var ytInitialPlayerResponse = "
// Without an attestation token, such a caption URL answers with an empty body.
const ATTESTED_URL_PATTERN = /[?&]exp=xp[ev]\b/

interface CaptionTrack {
  baseUrl: string
  languageCode: string
  /** "asr" for automatic captions, which are in the spoken language. */
  kind?: unknown
}

function isCaptionTrack(value: unknown): value is CaptionTrack {
  return isObject(value) && isString(value.baseUrl) && isString(value.languageCode)
}

function getValueAt(root: unknown, path: string): unknown {
  return path.split(".").reduce((value, key) => (isObject(value) ? value[key] : undefined), root)
}

function getTextAt(root: unknown, path: string): string | undefined {
  const value = getValueAt(root, path)
  return isString(value) ? value : undefined
}

/** Prefers English to the spoken language, and in each the creator's track to the automatic one. */
function chooseCaptionTrack(tracks: CaptionTrack[]): CaptionTrack | undefined {
  const spokenLanguage = tracks.find(({ kind }) => kind === "asr")?.languageCode.split("-")[0]
  function scoreTrack({ languageCode, kind }: CaptionTrack): number {
    const [language] = languageCode.split("-")
    const languageScore = language === "en" ? 2 : Number(language === spokenLanguage)
    return 2 * languageScore + Number(kind !== "asr")
  }
  return [...tracks].sort((first, second) => scoreTrack(second) - scoreTrack(first))[0]
}

/** Reads the JSON reply of YouTube's player endpoint. Any other text is a captcha or consent page. */
export function readPlayerResponse(json: string): VideoDetailsResult {
  const response = parseJson(json)
  const title = getTextAt(response, "videoDetails.title")
  if (title === undefined) {
    const status = getTextAt(response, "playabilityStatus.status")
    const isWithheld = status === undefined || status === "LOGIN_REQUIRED"
    return { kind: isWithheld ? "description-withheld" : "video-unavailable" }
  }
  const thumbnails = listValues(getValueAt(response, "videoDetails.thumbnail.thumbnails"))
  const tracks = listValues(
    getValueAt(response, "captions.playerCaptionsTracklistRenderer.captionTracks"),
  )
    .filter(isCaptionTrack)
    .filter(({ baseUrl }) => !ATTESTED_URL_PATTERN.test(baseUrl))
  return {
    kind: "ok",
    details: {
      title,
      description: getTextAt(response, "videoDetails.shortDescription") ?? "",
      thumbnailUrl: getTextAt(thumbnails.at(-1), "url"),
      captionsUrl: chooseCaptionTrack(tracks)?.baseUrl,
    },
  }
}

/** Reads the player response inside a watch page. */
export function readWatchPage(html: string): VideoDetailsResult {
  const [, script = ""] = html.split(PLAYER_RESPONSE_PREFIX, 2)
  const json = script.slice(0, script.search(/\};(?:var |<\/script>)/) + 1)
  return readPlayerResponse(json)
}
