/** The host name of an http or https URL. Any other text, which must not be opened, has none. */
export function getSourceHost(sourceUrl: string | undefined): string | undefined {
  const host = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:\s]+)/i.exec(sourceUrl ?? "")?.[1]
  return host?.toLowerCase().replace(/^www\./, "")
}
