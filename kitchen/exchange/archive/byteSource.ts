const READ_AHEAD_SIZE = 256 * 1024

/** Random access to bytes that need not be in memory. */
export interface ByteSource {
  size: number
  /** Reads from `start` up to `end`, where 0 <= start <= end <= size. Rejects on an I/O error. */
  readRange(start: number, end: number): Promise<Uint8Array>
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) }
}

/** Serves consecutive small reads from one larger read of `source`. */
export function createBufferedSource(source: ByteSource): ByteSource {
  let buffer: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() }
  return {
    size: source.size,
    async readRange(start, end) {
      if (start < buffer.start || end > buffer.start + buffer.bytes.length) {
        const bufferEnd = Math.min(source.size, Math.max(end, start + READ_AHEAD_SIZE))
        buffer = { start, bytes: await source.readRange(start, bufferEnd) }
      }
      return buffer.bytes.subarray(start - buffer.start, end - buffer.start)
    },
  }
}

/** Holds an unpacked archive outside the heap, so that its own entries can be read by range. */
export interface TemporaryFile {
  appendChunk(chunk: Uint8Array): void
  /** Call it after the last `appendChunk`. */
  openSource(): ByteSource
}
