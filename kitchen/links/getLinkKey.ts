import { resolveWebUrl } from "../reading/page/resolveWebUrl"
import { cleanLink } from "./cleanLink"
import { parseVideoLink } from "./parseVideoLink"

/** Equal for links to the same page or video. Text that is not a web URL is its own key. */
export function getLinkKey(link: string): string {
  const webUrl = resolveWebUrl(link, "")
  if (!webUrl) return link
  const url = cleanLink(webUrl)
  const video = parseVideoLink(url)
  if (video?.site === "youtube") return `youtube:${video.videoId}`

  const { host, pathname, search, hash } = new URL(url)
  return [
    host.replace(/^(?:www|m|amp)\./, ""),
    pathname.replace(/\/(?:amp\/?|index\.(?:html?|php))?$/, ""),
    search.slice(1).split("&").sort().join("&"),
    // A fragment selects the page only in a single-page app.
    /^#[/!]/.test(hash) ? hash : "",
  ].join(" ")
}
