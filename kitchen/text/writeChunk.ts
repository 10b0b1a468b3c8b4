/** Appends to an output. Await each call: it resolves when the output can take more. */
export type WriteChunk<Chunk = string> = (chunk: Chunk) => Promise<void>

/** Joins what `writeText` writes, for an API that takes only a whole string. */
export async function collectText(
  writeText: (write: WriteChunk) => Promise<void>,
): Promise<string> {
  const chunks: string[] = []
  await writeText(async (chunk) => {
    chunks.push(chunk)
  })
  return chunks.join("")
}
