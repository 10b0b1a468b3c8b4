/** Appends to an output. Await each call: it resolves when the output can take more. */
export type WriteChunk<Chunk = string> = (chunk: Chunk) => Promise<void>

export class OutputLimitError extends Error {}

/** Rejects with `OutputLimitError` as soon as the chunks' total length would exceed `maxLength`. */
export function limitOutput<Chunk extends { length: number }>(
  write: WriteChunk<Chunk>,
  maxLength: number,
): WriteChunk<Chunk> {
  let length = 0
  return async (chunk) => {
    length += chunk.length
    if (length > maxLength) throw new OutputLimitError(`Output exceeds maxLength ${maxLength}`)
    await write(chunk)
  }
}

/** Joins what `writeText` writes, for an API that takes only a whole string. */
export async function collectText(
  writeText: (write: WriteChunk) => Promise<void>,
  maxLength = Infinity,
): Promise<string> {
  const chunks: string[] = []
  await writeText(limitOutput(async (chunk: string) => void chunks.push(chunk), maxLength))
  return chunks.join("")
}
