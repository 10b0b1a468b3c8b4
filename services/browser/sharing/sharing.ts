import { buildFileName } from "@/kitchen/text/buildFileName"
import type { Clipboard } from "../../contracts/device"
import {
  type FileShareResult,
  type OutgoingFile,
  type Sharing,
  classifyOutputError,
} from "../../contracts/sharing"
import type { BrowserImageStore } from "../images/imageStore"
import { writeOutgoingFile } from "./writeOutgoingFile"

const DOWNLOAD_URL_LIFETIME_MS = 10 * 60_000

export interface SharingDependencies {
  clipboard: Clipboard
  images: BrowserImageStore
}

/** Resolves to undefined where the browser has no Web Share or refuses `data`. */
async function tryWebShare(data: ShareData): Promise<{ kind: "shared" | "cancelled" } | undefined> {
  if (!navigator.canShare?.(data)) return undefined
  try {
    await navigator.share(data)
    return { kind: "shared" }
  } catch (error) {
    // Chromium's `canShare` accepts any file type, and `share` then rejects the unknown ones.
    const isCancelled = error instanceof DOMException && error.name === "AbortError"
    return isCancelled ? { kind: "cancelled" } : undefined
  }
}

function downloadFile(file: File): FileShareResult {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS)
  return { kind: "downloaded", fileName: file.name }
}

async function shareOrDownload(file: File): Promise<FileShareResult> {
  return (await tryWebShare({ files: [file] })) ?? downloadFile(file)
}

async function shareWrittenFile(file: File): Promise<FileShareResult> {
  const hasActivationExpired = navigator.userActivation?.isActive === false
  if (hasActivationExpired && navigator.canShare?.({ files: [file] })) {
    return { kind: "needs-gesture", retry: () => shareOrDownload(file) }
  }
  return shareOrDownload(file)
}

export function createBrowserSharing({ clipboard, images }: SharingDependencies): Sharing {
  function shareFile(file: OutgoingFile): Promise<FileShareResult> {
    return writeOutgoingFile(images, file).then(shareWrittenFile, classifyOutputError)
  }

  return {
    documentFormat: "html",
    async shareText(text) {
      const result = await tryWebShare({ text })
      return result ?? { kind: (await clipboard.writeText(text)) ? "copied" : "failed" }
    },
    shareFile,
    saveFile: (file) => writeOutgoingFile(images, file).then(downloadFile, classifyOutputError),
    shareDocument: ({ title, writeHtml }) =>
      shareFile({
        name: buildFileName(title, "html"),
        mimeType: "text/html",
        writeContent: writeHtml,
      }),
  }
}
