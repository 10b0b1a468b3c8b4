import type { Printer } from "../../contracts/sharing"

const MAX_HTML_LENGTH = 200_000_000

/** Resolves when the document and its images have loaded. The sandbox allows no scripts. */
function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  return new Promise((resolve) => {
    const frame = document.createElement("iframe")
    frame.setAttribute("sandbox", "allow-same-origin allow-modals")
    // At a width of zero each character would wrap, which makes a long document slow to lay out.
    frame.style.cssText =
      "position: fixed; right: 0; width: 8in; height: 0; border: 0; visibility: hidden"
    frame.onload = () => resolve(frame)
    frame.srcdoc = html
    document.body.append(frame)
  })
}

export function createBrowserPrinter(): Printer {
  // Mobile browsers read the frame after `print` returns, so it stays until the next print.
  let frame: HTMLIFrameElement | undefined
  return {
    maxHtmlLength: MAX_HTML_LENGTH,
    inlinesImages: false,
    getPrintableUri: async (imageUri) => imageUri,
    async printHtml(html) {
      frame?.remove()
      frame = await loadHiddenFrame(html)
      if (!frame.contentWindow) return { kind: "failed" }
      frame.contentWindow.print()
      return { kind: "ok" }
    },
  }
}
