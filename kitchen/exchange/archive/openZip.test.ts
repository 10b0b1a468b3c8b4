import fc from "fast-check"
import { gzipSync } from "node:zlib"
import { describe, expect, it } from "vitest"
import { createZip } from "@/test/builders/exportFiles"
import { type ByteSource, createMemorySource } from "./byteSource"
import { decompressGzip } from "./decompress"
import { MAX_DOCUMENT_SIZE, MAX_ENTRY_COUNT, MAX_FILE_SIZE, MAX_UNPACKED_SIZE } from "./limits"
import { openZip } from "./openZip"

const TEXT = "2 cups flour"
const FIELD_OFFSETS = { flags: 8, crc: 16, compressedSize: 20, size: 24, localHeaderOffset: 42 }

async function listEntries(source: ByteSource) {
  const result = await openZip(source)
  if (result.kind !== "ok") throw new Error(`Expected a zip, got "${result.kind}"`)
  return result.entries
}

/** A zip of one entry, with a field of its central directory header overwritten. */
function createAlteredZip(field: keyof typeof FIELD_OFFSETS, value: number) {
  const zip = Buffer.from(createZip({ a: TEXT }))
  zip.writeUInt32LE(value, zip.indexOf("PK\x01\x02") + FIELD_OFFSETS[field])
  return createMemorySource(zip)
}

/** A zip of one entry whose size and directory location are only in their Zip64 records. */
function createZip64(entryCount: number) {
  const sizeField = Buffer.alloc(8)
  sizeField.writeUInt32LE(TEXT.length)
  const zip = Buffer.from(createZip({ a: TEXT }, { extra: { 0xffff: sizeField } }))
  const directoryOffset = zip.indexOf("PK\x01\x02")
  const endOffset = zip.indexOf("PK\x05\x06")
  zip.writeUInt32LE(0xffffffff, directoryOffset + FIELD_OFFSETS.size)
  // fflate refuses to write the Zip64 field id, 1, itself.
  zip.writeUInt16LE(1, endOffset - sizeField.length - 4)
  zip.fill(0xff, endOffset + 8, endOffset + 20)
  const records = Buffer.alloc(76)
  records.write("PK\x06\x06")
  records.writeUInt32LE(entryCount, 32)
  records.writeUInt32LE(endOffset - directoryOffset, 40)
  records.writeUInt32LE(directoryOffset, 48)
  records.write("PK\x06\x07", 56)
  records.writeUInt32LE(endOffset, 64)
  return createMemorySource(
    Buffer.concat([zip.subarray(0, endOffset), records, zip.subarray(endOffset)]),
  )
}

describe("openZip", () => {
  it("reads back whatever was zipped", async () => {
    const file = fc
      .tuple(fc.uint8Array({ minLength: 1 }), fc.nat(80_000))
      .map(([pattern, size]) => Buffer.alloc(size, pattern))
    const property = fc.asyncProperty(
      fc.array(file, { minLength: 1 }),
      fc.constantFrom(0, 6),
      async (files, level) => {
        const entries = await listEntries(
          createMemorySource(createZip(Object.fromEntries(files.entries()), { level })),
        )
        const contents = await Promise.all(entries.map((entry) => entry.readBytes()))
        expect(contents.map((bytes, index) => bytes && files[index].equals(bytes))).toEqual(
          files.map(() => true),
        )
      },
    )
    await fc.assert(property, { seed: 6, numRuns: 20 })
  })

  it("reads Zip64 records", async () => {
    const [entry] = await listEntries(createZip64(1))
    expect(new TextDecoder().decode(await entry.readBytes())).toBe(TEXT)
  })

  it("reads only the directory and the requested entry", async () => {
    const source = createMemorySource(
      createZip({ large: new Uint8Array(2_000_000), small: TEXT }, { level: 0 }),
    )
    let readByteCount = 0
    const entries = await listEntries({
      size: source.size,
      readRange(start, end) {
        readByteCount += end - start
        return source.readRange(start, end)
      },
    })
    await entries[1].readBytes()
    expect(readByteCount).toBeLessThan(100_000)
  })

  it.each([
    ["text", createMemorySource(Buffer.from(TEXT)), "not-a-zip"],
    ["a password", createAlteredZip("flags", 1), "encrypted"],
    ["entries that overlap", createAlteredZip("compressedSize", 1_000_000), "damaged"],
    ["the unpacked size limit", createAlteredZip("size", MAX_UNPACKED_SIZE + 1), "too-large"],
    ["the entry count limit", createZip64(MAX_ENTRY_COUNT + 1), "too-large"],
    ["the file size limit", { ...createZip64(1), size: MAX_FILE_SIZE + 1 }, "too-large"],
  ])("refuses for %s", async (_name, source, kind) => {
    expect(await openZip(source)).toEqual({ kind })
  })

  it.each([
    ["crc", 1],
    ["size", TEXT.length - 1],
    ["size", TEXT.length + 1],
    ["localHeaderOffset", 1_000_000],
  ] as const)("gives no bytes for an entry whose %s is %i", async (field, value) => {
    const [entry] = await listEntries(createAlteredZip(field, value))
    expect(await entry.readBytes()).toBeUndefined()
  })
})

describe("decompressGzip", () => {
  it("stops at the document size limit", () => {
    const compressed = gzipSync(Buffer.alloc(MAX_DOCUMENT_SIZE + 1), { level: 1 })
    expect(decompressGzip(compressed).kind).toBe("too-large")
  }, 30_000)

  it("reports truncated data", () => {
    expect(decompressGzip(gzipSync(TEXT.repeat(9)).subarray(0, 20)).kind).toBe("damaged")
  })
})
