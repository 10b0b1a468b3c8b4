import { resolveWebUrl } from "../reading/page/resolveWebUrl"
import { isOnDomain } from "./isOnDomain"
import { findVideoSite } from "./parseVideoLink"

const MAX_WRAPPER_DEPTH = 3

/** Click-counting pages that carry their target in a query parameter. */
const LINK_WRAPPERS = [
  { domain: "youtube.com", path: "/redirect" },
  { domain: "google.com", path: "/url" },
  { domain: "facebook.com", path: "/l.php" },
  { domain: "l.instagram.com", path: "/" },
  { domain: "safelinks.protection.outlook.com", path: "/" },
]
const WRAPPER_PARAMETERS = ["url", "u", "q"]

const TRACKING_PARAMETER_PATTERN =
  /^(?:(?:utm|mc|mtm|pk|hsa|oly|vero|gad)_\w*|\w*clid|[gw]braid|_g[al]|_hs(?:enc|mi)|igsh(?:id)?|mibextid|mkt_tok|srsltid|epik|ck_subscriber_id|_kx|smid|ncid|cmpid|ref_src)(?:=|$)/i
// Elsewhere, names as short as these may select the page.
const VIDEO_TRACKING_PARAMETER_PATTERN =
  /^(?:si|pp|feature|ab_channel|_[rt]|is_from_webapp|sender_device|web_id|share\w*|rdid|sfnsn)(?:=|$)/

function unwrapLink(url: string, depth = 0): string {
  const { pathname, searchParams } = new URL(url)
  const isWrapper = LINK_WRAPPERS.some(
    ({ domain, path }) => path === pathname && isOnDomain(url, [domain]),
  )
  if (!isWrapper || depth === MAX_WRAPPER_DEPTH) return url
  const targetUrl = WRAPPER_PARAMETERS.map((name) =>
    resolveWebUrl(searchParams.get(name) ?? "", ""),
  ).find(Boolean)
  return targetUrl ? unwrapLink(targetUrl, depth + 1) : url
}

/** Removes click-counting wrappers, tracking parameters and credentials from an http(s) URL. */
export function cleanLink(webUrl: string): string {
  const { href, origin, pathname, search, hash } = new URL(unwrapLink(webUrl))
  const isVideoSite = findVideoSite(href) !== undefined
  // The query is filtered as text, because URLSearchParams would re-encode the kept parameters.
  const query = search
    .slice(1)
    .split("&")
    .filter((parameter) => parameter && !TRACKING_PARAMETER_PATTERN.test(parameter))
    .filter((parameter) => !(isVideoSite && VIDEO_TRACKING_PARAMETER_PATTERN.test(parameter)))
    .join("&")
  const [fragment] = hash.slice(1).split(":~:")
  return origin + pathname + (query && `?${query}`) + (fragment && `#${fragment}`)
}
