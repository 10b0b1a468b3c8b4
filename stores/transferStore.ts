import type { TemporaryFile } from "@/kitchen/exchange/archive/byteSource"
import type { OpenedFile, Releasable } from "@/services/contracts/transfer"
import { type StoreApi, createStore } from "zustand"
import type { AppContext } from "./appContext"

/** The files of one import. Releasing it also releases the temporary files that it created. */
export interface ImportSource extends Releasable {
  /** Differs for each call of `openFiles`. */
  key: string
  files: readonly OpenedFile[]
  createTemporaryFile(): TemporaryFile
}

export interface TransferState {
  source?: ImportSource
  /** Opens the Import Preview for `files`, from any screen, and takes over releasing them. */
  openFiles(files: readonly OpenedFile[]): void
  /** Clears `source` and returns it. The caller releases it. */
  takeSource(): ImportSource | undefined
}

export function createTransferStore({ services }: AppContext): StoreApi<TransferState> {
  function createSource(files: readonly OpenedFile[]): ImportSource {
    const ownedFiles: Releasable[] = [...files]
    return {
      key: services.system.createId(),
      files,
      createTemporaryFile() {
        const file = services.temporaryFiles.createFile()
        ownedFiles.push(file)
        return file
      },
      release: () => ownedFiles.forEach((file) => file.release()),
    }
  }

  return createStore<TransferState>((set, get) => ({
    openFiles(files) {
      get().source?.release()
      set({ source: createSource(files) })
    },
    takeSource() {
      const { source } = get()
      set({ source: undefined })
      return source
    },
  }))
}
