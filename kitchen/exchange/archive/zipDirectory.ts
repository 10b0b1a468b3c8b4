import { decodeText } from "../../text/decodeText"
import type { ByteSource } from "./byteSource"

// Signatures, sizes and field offsets are those of PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 }
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 }
const END_RECORD = { signature: 0x06054b50, size: 22 }
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 }
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 }
const ZIP64_EXTRA_FIELD_ID = 1
const ZIP64_PLACEHOLDER = 0xffffffff
const MAX_COMMENT_SIZE = 0xffff

type RecordType = typeof LOCAL_HEADER

export interface DirectoryLocation {
  offset: number
  size: number
  entryCount: number
}

export interface EntryHeader {
  name: string
  isEncrypted: boolean
  compressionMethod: number
  crc: number
  size: number
  compressedSize: number
  localHeaderOffset: number
}

/** Reads a little-endian unsigned integer. Bytes past the end of `bytes` count as zero. */
function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  let value = 0
  for (let index = byteCount - 1; index >= 0; index--) {
    value = value * 256 + (bytes[offset + index] ?? 0)
  }
  return value
}

function hasRecord(bytes: Uint8Array, offset: number, { signature, size }: RecordType): boolean {
  return offset >= 0 && offset + size <= bytes.length && readUint(bytes, offset, 4) === signature
}

async function readRecord(
  source: ByteSource,
  offset: number,
  type: RecordType,
): Promise<Uint8Array | undefined> {
  if (offset + type.size > source.size) return undefined
  const bytes = await source.readRange(offset, offset + type.size)
  return hasRecord(bytes, 0, type) ? bytes : undefined
}

/** `prefix` is at least the first 30 bytes of a file. */
export function hasZipSignature(prefix: Uint8Array): boolean {
  return hasRecord(prefix, 0, LOCAL_HEADER)
}

export async function isZip(source: ByteSource): Promise<boolean> {
  return (await readRecord(source, 0, LOCAL_HEADER)) !== undefined
}

export async function locateDirectory(source: ByteSource): Promise<DirectoryLocation | undefined> {
  const tailSize = ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE
  const tail = await source.readRange(Math.max(0, source.size - tailSize), source.size)
  let endOffset = tail.length - END_RECORD.size
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--
  if (endOffset < 0) return undefined

  const locatorOffset = endOffset - ZIP64_LOCATOR.size
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      entryCount: readUint(tail, endOffset + 10, 2),
      size: readUint(tail, endOffset + 12, 4),
      offset: readUint(tail, endOffset + 16, 4),
    }
  }
  const record = await readRecord(source, readUint(tail, locatorOffset + 8, 8), ZIP64_END_RECORD)
  if (!record) return undefined
  return {
    entryCount: readUint(record, 32, 8),
    size: readUint(record, 40, 8),
    offset: readUint(record, 48, 8),
  }
}

/** Lists the 64-bit values that replace, in order, a header's placeholder values. */
function listZip64Values(extraFields: Uint8Array): number[] {
  for (let offset = 0; offset < extraFields.length;) {
    if (readUint(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
      return [4, 12, 20].map((valueOffset) => readUint(extraFields, offset + valueOffset, 8))
    }
    offset += 4 + readUint(extraFields, offset + 2, 2)
  }
  return []
}

function parseCentralHeader(bytes: Uint8Array): { header: EntryHeader; byteCount: number } {
  const nameEnd = CENTRAL_HEADER.size + readUint(bytes, 28, 2)
  const extraFieldsEnd = nameEnd + readUint(bytes, 30, 2)
  const zip64Values = listZip64Values(bytes.subarray(nameEnd, extraFieldsEnd))
  const [size, compressedSize, localHeaderOffset] = [24, 20, 42]
    .map((offset) => readUint(bytes, offset, 4))
    .map((value) => (value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value))
  const name = decodeText(bytes.subarray(CENTRAL_HEADER.size, nameEnd))
  const header = {
    // Windows tools write backslashes, and macOS writes decomposed accents.
    name: name.replace(/\\/g, "/").normalize("NFC"),
    isEncrypted: (readUint(bytes, 8, 2) & 1) === 1,
    compressionMethod: readUint(bytes, 10, 2),
    crc: readUint(bytes, 16, 4),
    size,
    compressedSize,
    localHeaderOffset,
  }
  return { header, byteCount: extraFieldsEnd + readUint(bytes, 32, 2) }
}

/** Parses at most `maxCount` headers. Returns undefined where `directory` is malformed. */
export function parseDirectory(directory: Uint8Array, maxCount: number): EntryHeader[] | undefined {
  const headers: EntryHeader[] = []
  for (let offset = 0; offset < directory.length && headers.length < maxCount;) {
    if (!hasRecord(directory, offset, CENTRAL_HEADER)) return undefined
    const { header, byteCount } = parseCentralHeader(directory.subarray(offset))
    headers.push(header)
    offset += byteCount
  }
  return headers
}

/** Returns undefined where the entry's compressed data is not within `source`. */
export async function findDataOffset(
  source: ByteSource,
  { localHeaderOffset, compressedSize }: EntryHeader,
): Promise<number | undefined> {
  const record = await readRecord(source, localHeaderOffset, LOCAL_HEADER)
  if (!record) return undefined
  const variableSize = readUint(record, 26, 2) + readUint(record, 28, 2)
  const dataOffset = localHeaderOffset + LOCAL_HEADER.size + variableSize
  return dataOffset + compressedSize <= source.size ? dataOffset : undefined
}
