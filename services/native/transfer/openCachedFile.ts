import { type File, FileMode } from "expo-file-system"
import type { OpenedFile } from "../../contracts/transfer"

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
    release() {
      if (file.exists) file.delete()
    },
  }
}
