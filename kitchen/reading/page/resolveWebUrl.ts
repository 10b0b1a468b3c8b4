/** Resolves `url` against `baseUrl`, which may be "". Returns only http and https URLs. */
export function resolveWebUrl(url: string | undefined, baseUrl: string): string | undefined {
  if (!url?.trim() || url.startsWith("#")) return undefined
  try {
    const { href } = baseUrl ? new URL(url, baseUrl) : new URL(url.replace(/^\/\//, "https://"))
    return /^https?:/.test(href) ? href : undefined
  } catch {
    return undefined
  }
}
