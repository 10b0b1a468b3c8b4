import { Zip, ZipDeflate, ZipPassThrough } from "fflate"
import { OutputLimitError, type WriteChunk, limitOutput } from "../../text/writeChunk"
import { MAX_FILE_SIZE } from "../archive/limits"

/** fflate writes no Zip64 records, and 65,535 is the value that announces them. */
const MAX_ENTRY_COUNT = 65_534
const COMPRESSION_LEVEL = 3

/** Add one entry at a time, awaiting each call. */
export interface ZipWriter {
  /** Compresses the text that `writeText` writes. */
  addText(name: string, writeText: (write: WriteChunk) => Promise<void>): Promise<void>
  /** Stores `bytes` without compression. `write` receives that same array. */
  addBytes(name: string, bytes: Uint8Array): Promise<void>
  writeDirectory(): Promise<void>
}

/** Streams a zip to `write`. Rejects with `OutputLimitError` past what `openZip` would open. */
export function createZipWriter(write: WriteChunk<Uint8Array>): ZipWriter {
  const writeWithinLimit = limitOutput(write, MAX_FILE_SIZE)
  const encoder = new TextEncoder()
  const pendingChunks: Uint8Array[] = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    pendingChunks.push(chunk)
  })
  let entryCount = 0

  function addEntry(entry: ZipDeflate | ZipPassThrough): void {
    if (++entryCount > MAX_ENTRY_COUNT) {
      throw new OutputLimitError(`entryCount exceeds ${MAX_ENTRY_COUNT}`)
    }
    zip.add(entry)
  }

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeWithinLimit(chunk)
  }

  return {
    async addText(name, writeText) {
      const entry = new ZipDeflate(name, { level: COMPRESSION_LEVEL })
      addEntry(entry)
      await writeText((text) => {
        entry.push(encoder.encode(text))
        return flushChunks()
      })
      entry.push(new Uint8Array(), true)
      await flushChunks()
    },
    async addBytes(name, bytes) {
      const entry = new ZipPassThrough(name)
      addEntry(entry)
      entry.push(bytes, true)
      await flushChunks()
    },
    async writeDirectory() {
      zip.end()
      await flushChunks()
    },
  }
}
