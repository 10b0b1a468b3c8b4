import { MAX_FILE_SIZE } from "@/kitchen/exchange/archive/limits"
import { File } from "expo-file-system"
import { Linking, Platform } from "react-native"
import type { IncomingFileResult, IncomingFiles } from "../../contracts/transfer"
import { allocateCachedFile, deleteIfPresent, openCachedFile } from "./cachedFiles"

/** iOS delivers a copy in an inbox directory, which it leaves to the app to delete. */
function isInboxCopy(url: string): boolean {
  return Platform.OS === "ios" && /Inbox\/[^/]+$/.test(url)
}

/** Android's content URIs cannot be read by range, so every file is copied to the cache first. */
async function openUrl(url: string): Promise<IncomingFileResult> {
  const copy = allocateCachedFile()
  try {
    const original = new File(url)
    const { name, size } = original
    if (isInboxCopy(url)) await original.move(copy)
    else if (size > MAX_FILE_SIZE) return { kind: "too-large" }
    else await original.copy(copy)
    return { kind: "ok", files: [openCachedFile(copy, name)] }
  } catch {
    deleteIfPresent(copy)
    return { kind: "unreadable" }
  }
}

export const incomingFiles: IncomingFiles = {
  subscribeToFiles(listener) {
    async function handleUrl(url: string | null): Promise<void> {
      if (url && /^(?:file|content):/i.test(url)) listener(await openUrl(url))
    }

    Linking.getInitialURL().then(handleUrl, console.error)
    const subscription = Linking.addEventListener("url", ({ url }) => void handleUrl(url))
    return () => subscription.remove()
  },
}
