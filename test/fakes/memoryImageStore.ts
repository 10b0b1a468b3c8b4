import { hashContent } from "@/kitchen/text/hashContent"
import type { ImageStore } from "@/services/contracts/images"
import { createEmitter } from "@/services/events/createEmitter"

/** Stores bytes without decoding them. A URI input is stored as the bytes of the URI itself. */
export function createMemoryImageStore(files = new Map<string, Uint8Array>()) {
  const emitter = createEmitter<string>()
  const store: ImageStore & { files: Map<string, Uint8Array> } = {
    files,
    importImage: async (input, rotation = 0) => {
      const bytes =
        "bytes" in input ? input.bytes : new TextEncoder().encode(`${input.uri}#${rotation}`)
      if (bytes.length === 0) return { kind: "unreadable-image" }
      const imageRef = `${hashContent(bytes)}.jpg`
      files.set(imageRef, bytes)
      return { kind: "ok", imageRef, width: 1200, height: 1600 }
    },
    writeImageBytes: async (imageRef, bytes) => {
      files.set(imageRef, bytes)
      emitter.emit(imageRef)
    },
    readImageBytes: async (imageRef) => files.get(imageRef),
    openImage: async (imageRef) =>
      files.has(imageRef) ? { uri: `file:///images/${imageRef}`, release: () => {} } : undefined,
    listImageRefs: async () => [...files.keys()],
    deleteImage: async (imageRef) => void files.delete(imageRef),
    subscribeToWrites: emitter.subscribe,
  }
  return store
}
