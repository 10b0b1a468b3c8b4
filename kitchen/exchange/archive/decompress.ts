import { concatBytes } from "@noble/hashes/utils.js"
import { Gunzip, Inflate, ZipPassThrough } from "fflate"
import type { WriteChunk } from "../../text/writeChunk"
import type { ByteSource } from "./byteSource"
import { MAX_DOCUMENT_SIZE } from "./limits"
import { type EntryHeader, findDataOffset } from "./zipDirectory"

const STORED_METHOD = 0
/** DEFLATE expands data at most 1,032 times, so this bounds the output of one chunk to 34 MB. */
const CHUNK_SIZE = 32 * 1024
const PREFIX_CHUNK_SIZE = 1024

type Decompressor = (chunk: Uint8Array, isFinal: boolean) => Uint8Array[] | undefined

/** The result returns the output for one chunk of input, or undefined for corrupt input. */
function createDecompressor(stream: Inflate | Gunzip): Decompressor {
  return (chunk, isFinal) => {
    const outputs: Uint8Array[] = []
    stream.ondata = (output) => outputs.push(output)
    try {
      stream.push(chunk, isFinal)
      return outputs
    } catch {
      return undefined
    }
  }
}

/**
 * Passes an entry's uncompressed data to `writeChunk`, and stops early once `prefixSize` bytes have
 * been passed. Resolves to false where the data is corrupt or disagrees with `header`.
 */
export async function streamEntry(
  source: ByteSource,
  header: EntryHeader,
  writeChunk: WriteChunk<Uint8Array>,
  prefixSize = Infinity,
): Promise<boolean> {
  const dataOffset = await findDataOffset(source, header)
  if (dataOffset === undefined) return false
  const dataEnd = dataOffset + header.compressedSize
  const decompress: Decompressor =
    header.compressionMethod === STORED_METHOD
      ? (chunk) => [chunk]
      : createDecompressor(new Inflate())
  // fflate offers CRC-32 only as a property of the streams that write entries.
  const checksum = new ZipPassThrough(header.name)
  checksum.ondata = () => {}

  const chunkSize = prefixSize < PREFIX_CHUNK_SIZE ? PREFIX_CHUNK_SIZE : CHUNK_SIZE
  for (let start = dataOffset; start < dataEnd; start += chunkSize) {
    const end = Math.min(dataEnd, start + chunkSize)
    const outputs = decompress(await source.readRange(start, end), end === dataEnd)
    if (!outputs) return false
    for (const output of outputs) {
      checksum.push(output)
      if (checksum.size > header.size) return false
      await writeChunk(output)
    }
    if (checksum.size >= prefixSize) return true
  }
  checksum.push(new Uint8Array(), true)
  return checksum.size === header.size && checksum.crc >>> 0 === header.crc
}

export function hasGzipSignature(prefix: Uint8Array): boolean {
  return prefix[0] === 0x1f && prefix[1] === 0x8b
}

/** `size` is the number of bytes that were produced, also before a failure. */
type GzipResult = { size: number } & (
  { kind: "ok"; bytes: Uint8Array } | { kind: "damaged" | "too-large" }
)

export function decompressGzip(compressed: Uint8Array): GzipResult {
  const decompress = createDecompressor(new Gunzip())
  const chunks: Uint8Array[] = []
  let size = 0
  for (let start = 0; start < compressed.length; start += CHUNK_SIZE) {
    const end = start + CHUNK_SIZE
    const outputs = decompress(compressed.subarray(start, end), end >= compressed.length)
    if (!outputs) return { kind: "damaged", size }
    for (const output of outputs) size += output.length
    if (size > MAX_DOCUMENT_SIZE) return { kind: "too-large", size }
    chunks.push(...outputs)
  }
  return { kind: "ok", bytes: concatBytes(...chunks), size }
}
