import { resolveWebUrl } from "../reading/page/resolveWebUrl"

const IPV4_PATTERN = /^\d+\.\d+\.\d+\.\d+$/
const LOCAL_NAME_PATTERN = /^[^.]*$|\.(?:localhost|local|localdomain|internal|lan|home|home\.arpa)$/
// 2000::/3. All other IPv6 space is loopback, link-local, unique-local, multicast or embeds IPv4.
const GLOBAL_IPV6_PATTERN = /^\[[23][\da-f]{3}:/

function isPrivateIpv4(address: string): boolean {
  const [first, second] = address.split(".").map(Number)
  return (
    [0, 10, 127].includes(first) ||
    first >= 224 ||
    (first === 100 && second >= 64 && second <= 127) ||
    (first === 169 && second === 254) ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168)
  )
}

function isPrivateHost(hostname: string): boolean {
  if (hostname.startsWith("[")) return !GLOBAL_IPV6_PATTERN.test(hostname)
  return IPV4_PATTERN.test(hostname) ? isPrivateIpv4(hostname) : LOCAL_NAME_PATTERN.test(hostname)
}

/** `URL` rewrites hexadecimal, octal and integer IPv4 addresses in dotted decimal form. */
function getHostname(url: string): string | undefined {
  // Expo's URL skips the IDNA mapping of full-width characters, which the native HTTP client applies.
  const webUrl = resolveWebUrl(url.normalize("NFKC").replaceAll("。", "."), "")
  return webUrl && new URL(webUrl).hostname.replace(/\.$/, "")
}

/**
 * Whether a link, image or redirect that came from `referrerUrl` may be fetched. A loopback or
 * private address is allowed only where the referrer is on that same host.
 */
export function canFollowLink(url: string, referrerUrl: string): boolean {
  const hostname = getHostname(url)
  if (!hostname) return false
  return !isPrivateHost(hostname) || hostname === getHostname(referrerUrl)
}
