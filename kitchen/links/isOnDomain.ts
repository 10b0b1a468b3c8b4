import { getSourceHost } from "../recipe/getSourceHost"

/** True where the host of `url` is one of `domains`, or a subdomain of one. */
export function isOnDomain(url: string, domains: readonly string[]): boolean {
  const dottedHost = `.${getSourceHost(url)}`
  return domains.some((domain) => dottedHost.endsWith(`.${domain}`))
}
