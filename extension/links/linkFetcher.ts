import type { FetchResponse } from "@/services/links/fetchWithinLimits"
import { createPublicLinkFetcher } from "./createPublicLinkFetcher"

const POST_HEADERS_RULE_ID = 1

/** YouTube refuses a POST with an extension's Origin, and `fetch` can change neither header. */
function overridePostHeaders(url: string, headers: Headers): Promise<void> {
  const rule: chrome.declarativeNetRequest.Rule = {
    id: POST_HEADERS_RULE_ID,
    condition: {
      initiatorDomains: [location.hostname],
      requestDomains: [new URL(url).hostname],
      requestMethods: ["post"],
    },
    action: {
      type: "modifyHeaders",
      requestHeaders: [
        { header: "Origin", operation: "remove" },
        {
          header: "User-Agent",
          operation: "set",
          value: headers.get("User-Agent") ?? navigator.userAgent,
        },
      ],
    },
  }
  return chrome.declarativeNetRequest.updateSessionRules({
    removeRuleIds: [rule.id],
    addRules: [rule],
  })
}

/** A browser hides the status and target of a manual redirect. This restores them from `webRequest`. */
async function fetchExposingRedirect(url: string, init: RequestInit): Promise<FetchResponse> {
  if (init.method === "POST") await overridePostHeaders(url, new Headers(init.headers))
  const [requestUrl] = url.split("#")
  const redirect = Promise.withResolvers<Response | undefined>()
  const { onBeforeRedirect } = chrome.webRequest

  function recordRedirect(details: chrome.webRequest.OnBeforeRedirectDetails): void {
    if (details.url !== requestUrl) return
    redirect.resolve(Response.redirect(details.redirectUrl, details.statusCode))
  }

  onBeforeRedirect.addListener(recordRedirect, {
    urls: ["*://*/*"],
    tabId: chrome.tabs.TAB_ID_NONE,
  })
  init.signal?.addEventListener("abort", () => redirect.resolve(undefined))
  try {
    const response = await fetch(requestUrl, { ...init, cache: "no-store" })
    if (response.type !== "opaqueredirect") return response
    const redirectResponse = await redirect.promise
    if (!redirectResponse) throw new Error(`No redirect was reported for ${requestUrl}`)
    return redirectResponse
  } finally {
    onBeforeRedirect.removeListener(recordRedirect)
  }
}

/** Needs `LINK_PERMISSIONS`. */
export const linkFetcher = createPublicLinkFetcher(fetchExposingRedirect)
