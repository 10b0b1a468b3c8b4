import { cleanLink } from "@/kitchen/links/cleanLink"
import { isVideoPage } from "@/kitchen/links/isVideoPage"
import { resolveWebUrl } from "@/kitchen/reading/page/resolveWebUrl"
import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import type { Handoff, ReceivedHandoff } from "../../contracts/extension"

export function formatHandoffFragment(handoff: Handoff): string {
  if (handoff.kind === "bundle") return `#${new URLSearchParams({ bundle: handoff.json })}`
  const { url, title, description } = handoff
  return `#${new URLSearchParams({ video: url, title, description })}`
}

/** Returns undefined for a fragment that has another purpose, such as a sign-in response. */
export function parseHandoffFragment(fragment: string): ReceivedHandoff | undefined {
  const parameters = new URLSearchParams(fragment.slice(1))
  const json = parameters.get("bundle")
  if (json !== null) return { kind: "bundle", json }
  const videoUrl = parameters.get("video")
  if (videoUrl === null) return undefined

  const webUrl = resolveWebUrl(videoUrl, "")
  const url = webUrl && cleanLink(webUrl)
  const title = parameters.get("title") ?? ""
  const description = parameters.get("description") ?? ""
  const isTooLong = title.length + description.length > MAX_RECIPE_TEXT_LENGTH
  if (!url || !isVideoPage(url) || isTooLong) return { kind: "invalid" }
  return { kind: "video", url, title, description }
}
