import { randomUUID } from "expo-crypto"
import { File, FileMode, Paths } from "expo-file-system"
import type { OpenedFile, TemporaryFiles } from "../../contracts/transfer"

/** The name is random, so that no name that came from outside is used as a path. */
export function allocateCachedFile(): File {
  return new File(Paths.cache, `import-${randomUUID()}`)
}

export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete()
}

/** Opens a temporary copy that the app owns. Releasing the result deletes `file`. */
export function openCachedFile(file: File, name: string): OpenedFile {
  return {
    name,
    size: file.size,
    async readRange(start, end) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = start
        return handle.readBytes(end - start)
      } finally {
        handle.close()
      }
    },
    release: () => deleteIfPresent(file),
  }
}

export const temporaryFiles: TemporaryFiles = {
  createFile() {
    const file = allocateCachedFile()
    file.create()
    return {
      appendChunk: (chunk) => file.write(chunk, { append: true }),
      openSource: () => openCachedFile(file, file.name),
      release: () => deleteIfPresent(file),
    }
  },
}
