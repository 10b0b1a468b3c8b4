import type { Unsubscribe } from "../../contracts/storage"
import type { OpenedFile } from "../../contracts/transfer"
import { openBrowserFile } from "../transfer/openBrowserFile"

export function isScanFile({ type }: File): boolean {
  return type.startsWith("image/") || type === "application/pdf"
}

/** Uses the capture phase to precede `incomingFiles`, which makes the window a drop target. */
export function subscribeToDroppedScans(listener: (files: OpenedFile[]) => void): Unsubscribe {
  function takeFiles(event: Event, transfer: DataTransfer | null): void {
    const files = [...(transfer?.files ?? [])].filter(isScanFile)
    if (files.length === 0) return
    event.preventDefault()
    // A drop lists its files in no useful order, and scanners number theirs.
    files.sort((first, second) => first.name.localeCompare(second.name, "en", { numeric: true }))
    listener(files.map(openBrowserFile))
  }

  const controller = new AbortController()
  const options = { capture: true, signal: controller.signal }
  window.addEventListener("drop", (event) => takeFiles(event, event.dataTransfer), options)
  window.addEventListener("paste", (event) => takeFiles(event, event.clipboardData), options)
  return () => controller.abort()
}
