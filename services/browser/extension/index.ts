import type { ExtensionServices, ReceivedHandoff } from "../../contracts/extension"
import type { ImportingServices } from "../../contracts/importing"
import type { LinkFetcher } from "../../contracts/links"
import { APP_ATTRIBUTE } from "./bridgeProtocol"
import { createBridgedLinkFetcher } from "./createBridgedLinkFetcher"
import { parseHandoffFragment } from "./handoffFragment"

/** Removes the handoff from the address, so that a reload or a bookmark does not repeat it. */
function takeHandoff(): ReceivedHandoff | undefined {
  const handoff = parseHandoffFragment(location.hash)
  if (handoff) history.replaceState(history.state, "", location.pathname + location.search)
  return handoff
}

export function createExtensionServices(
  directLinks: LinkFetcher,
): ExtensionServices & Pick<ImportingServices, "links"> {
  document.documentElement.setAttribute(APP_ATTRIBUTE, "")
  // Read before the navigator mounts, because it rewrites the address.
  let initialHandoff = takeHandoff()

  return {
    links: createBridgedLinkFetcher(directLinks),
    handoffs: {
      subscribe(listener) {
        function reportHandoff(): void {
          const handoff = takeHandoff() ?? initialHandoff
          initialHandoff = undefined
          if (handoff) listener(handoff)
        }
        // Deferred, because the navigator accepts no action while it is mounting.
        const timer = setTimeout(reportHandoff)
        window.addEventListener("hashchange", reportHandoff)
        return () => {
          clearTimeout(timer)
          window.removeEventListener("hashchange", reportHandoff)
        }
      },
    },
  }
}
