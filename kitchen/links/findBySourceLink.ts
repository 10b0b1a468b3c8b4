import { resolveWebUrl } from "../reading/page/resolveWebUrl"
import { cleanLink } from "./cleanLink"
import { parseVideoLink } from "./parseVideoLink"

/** Equal for links to the same page or video. The first part occurs in every such link. */
function listIdentityParts(webUrl: string): string[] {
  const url = cleanLink(webUrl)
  const video = parseVideoLink(url)
  if (video?.site === "youtube") return [video.videoId]

  const { host, pathname, search, hash } = new URL(url)
  return [
    host.replace(/^(?:www|m|amp)\./, ""),
    pathname.replace(/\/(?:amp\/?|index\.(?:html?|php))?$/, ""),
    search.slice(1).split("&").sort().join("&"),
    // A fragment selects the page only in a single-page app.
    /^#[/!]/.test(hash) ? hash : "",
  ]
}

/** Finds the item whose `sourceUrl` leads to the same page or video as the http(s) URL `url`. */
export function findBySourceLink<Item extends { sourceUrl?: string }>(
  items: readonly Item[],
  url: string,
): Item | undefined {
  const parts = listIdentityParts(url)
  const requiredText = parts[0].toLowerCase()
  return items.find(({ sourceUrl }) => {
    // URL parsing is slow on Hermes, so a substring test excludes most items first.
    const itemUrl = sourceUrl?.toLowerCase().includes(requiredText) && resolveWebUrl(sourceUrl, "")
    return itemUrl && listIdentityParts(itemUrl).join(" ") === parts.join(" ")
  })
}
