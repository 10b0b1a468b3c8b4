import type { IncomingFileResult, IncomingFiles } from "../../contracts/transfer"
import { isScanFile } from "../scan/droppedScans"
import { openBrowserFile } from "./openBrowserFile"

declare global {
  interface Window {
    /** The File Handling API, through which an installed web app receives the files it opens. */
    launchQueue?: {
      setConsumer(consumer: (launch: { files: readonly FileSystemFileHandle[] }) => void): void
    }
  }
}

function carriesFiles(event: DragEvent): boolean {
  return event.dataTransfer?.types.includes("Files") ?? false
}

function acceptFileDrag(event: DragEvent): void {
  if (carriesFiles(event)) event.preventDefault()
}

async function openHandles(handles: readonly FileSystemFileHandle[]): Promise<IncomingFileResult> {
  try {
    const files = await Promise.all(handles.map((handle) => handle.getFile()))
    return { kind: "ok", files: files.map(openBrowserFile) }
  } catch {
    return { kind: "unreadable" }
  }
}

export const incomingFiles: IncomingFiles = {
  subscribeToFiles(listener) {
    function handleDrop(event: DragEvent): void {
      if (event.defaultPrevented || !carriesFiles(event)) return
      // By default the browser would leave the app to display the file, whatever its type.
      event.preventDefault()
      const files = Array.from(event.dataTransfer?.files ?? []).filter((file) => !isScanFile(file))
      if (files.length > 0) listener({ kind: "ok", files: files.map(openBrowserFile) })
    }

    window.addEventListener("dragover", acceptFileDrag)
    window.addEventListener("drop", handleDrop)
    window.launchQueue?.setConsumer(({ files }) => {
      if (files.length > 0) void openHandles(files).then(listener)
    })
    return () => {
      window.removeEventListener("dragover", acceptFileDrag)
      window.removeEventListener("drop", handleDrop)
      window.launchQueue?.setConsumer(() => {})
    }
  },
}
