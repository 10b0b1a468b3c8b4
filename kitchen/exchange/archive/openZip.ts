import { concatBytes } from "@noble/hashes/utils.js"
import type { WriteChunk } from "../../text/writeChunk"
import { type ByteSource, createBufferedSource } from "./byteSource"
import { streamEntry } from "./decompress"
import { MAX_DOCUMENT_SIZE, MAX_ENTRY_COUNT, MAX_FILE_SIZE, MAX_UNPACKED_SIZE } from "./limits"
import { type EntryHeader, isZip, locateDirectory, parseDirectory } from "./zipDirectory"

const SYSTEM_ENTRY_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._|(?:\.DS_Store|Thumbs\.db|desktop\.ini)$)/i

export interface ZipEntry {
  /** An untrusted label with "/" separators. Never use it as a file system path. */
  name: string
  /** The uncompressed size in bytes. No read returns more. */
  size: number
  /** Resolves to undefined where the entry is corrupt or exceeds `MAX_DOCUMENT_SIZE`. */
  readBytes(): Promise<Uint8Array | undefined>
  /** Resolves to the first `byteCount` bytes, or to undefined where they are corrupt. */
  readPrefix(byteCount: number): Promise<Uint8Array | undefined>
  /** Streams an entry of any size. Resolves to false where it is corrupt. */
  readChunks(writeChunk: WriteChunk<Uint8Array>): Promise<boolean>
}

export type ZipOpenResult =
  | { kind: "ok"; entries: ZipEntry[] }
  | { kind: "not-a-zip" }
  | { kind: "damaged" | "encrypted" | "too-large" }

function createEntry(source: ByteSource, header: EntryHeader): ZipEntry {
  async function readPrefix(byteCount: number): Promise<Uint8Array | undefined> {
    const chunks: Uint8Array[] = []
    const collectChunk = async (chunk: Uint8Array): Promise<void> => void chunks.push(chunk)
    const isIntact = await streamEntry(source, header, collectChunk, byteCount)
    return isIntact ? concatBytes(...chunks).subarray(0, byteCount) : undefined
  }
  return {
    name: header.name,
    size: header.size,
    readBytes: async () => (header.size > MAX_DOCUMENT_SIZE ? undefined : readPrefix(Infinity)),
    readPrefix,
    readChunks: (writeChunk) => streamEntry(source, header, writeChunk),
  }
}

function sumSizes(headers: readonly EntryHeader[], field: "size" | "compressedSize"): number {
  return headers.reduce((total, header) => total + header[field], 0)
}

/**
 * Lists a zip's files, without directories and operating system metadata, from its central
 * directory alone. An entry's data is read on demand. Rejects only where `source` does.
 */
export async function openZip(source: ByteSource): Promise<ZipOpenResult> {
  if (!(await isZip(source))) return { kind: "not-a-zip" }
  if (source.size > MAX_FILE_SIZE) return { kind: "too-large" }
  const location = await locateDirectory(source)
  if (!location || location.offset + location.size > source.size) return { kind: "damaged" }
  if (location.entryCount > MAX_ENTRY_COUNT || location.size > MAX_DOCUMENT_SIZE) {
    return { kind: "too-large" }
  }

  const directory = await source.readRange(location.offset, location.offset + location.size)
  const headers = parseDirectory(directory, MAX_ENTRY_COUNT + 1)
  // Compressed sizes that exceed the file's size mean that entries overlap.
  if (!headers || sumSizes(headers, "compressedSize") > source.size) return { kind: "damaged" }
  if (headers.length > MAX_ENTRY_COUNT || sumSizes(headers, "size") > MAX_UNPACKED_SIZE) {
    return { kind: "too-large" }
  }
  if (headers.some((header) => header.isEncrypted)) return { kind: "encrypted" }

  const bufferedSource = createBufferedSource(source)
  const entries = headers
    .filter(({ name }) => !name.endsWith("/") && !SYSTEM_ENTRY_PATTERN.test(name))
    .map((header) => createEntry(bufferedSource, header))
  return { kind: "ok", entries }
}
