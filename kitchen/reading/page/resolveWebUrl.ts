const MAX_URL_LENGTH = 8000

/** Resolves `url` against `baseUrl`, which may be "". Returns only http and https URLs. */
export function resolveWebUrl(url: string | undefined, baseUrl: string): string | undefined {
  if (!url || url.length > MAX_URL_LENGTH || /^\s*(?:#|$)/.test(url)) return undefined
  const link = url.replace(/&amp;/g, "&")
  try {
    const { href } = baseUrl ? new URL(link, baseUrl) : new URL(link.replace(/^\/\//, "https://"))
    return /^https?:/.test(href) ? href : undefined
  } catch {
    return undefined
  }
}
