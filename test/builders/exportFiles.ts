import { type TemporaryFile, createMemorySource } from "@/kitchen/exchange/archive/byteSource"
import { readFiles } from "@/kitchen/exchange/readFiles"
import type { Draft } from "@/kitchen/recipe/draft"
import { concatBytes } from "@noble/hashes/utils.js"
import { type ZipOptions, gzipSync, strToU8, zipSync } from "fflate"

/** Bytes, text, or a value to write as JSON. */
type FileContent = Uint8Array | string | object

export function encodeContent(content: FileContent): Uint8Array {
  if (ArrayBuffer.isView(content)) return content as Uint8Array
  return strToU8(typeof content === "string" ? content : JSON.stringify(content))
}

export function createZip(contents: Record<string, FileContent>, options?: ZipOptions) {
  const entries = Object.entries(contents).map(([name, content]) => [name, encodeContent(content)])
  return zipSync(Object.fromEntries(entries), options)
}

/** A `.paprikarecipes` file. `getPhoto` returns a recipe's picture as base64. */
export function createPaprikaExport(
  drafts: Draft[],
  getPhoto?: (index: number) => string | undefined,
) {
  const entries = drafts.map((draft, index) => {
    const recipe = {
      uid: `${index}`,
      name: draft.title,
      ingredients: draft.ingredients.join("\n"),
      directions: draft.steps.join("\n\n"),
      servings: `${draft.servings ?? ""}`,
      prep_time: draft.prepMin ? `${draft.prepMin} mins` : "",
      cook_time: draft.cookMin ? `${draft.cookMin} mins` : "",
      categories: draft.categoryNames ?? [],
      photo_data: getPhoto?.(index) ?? null,
    }
    return [`${index}.paprikarecipe`, gzipSync(encodeContent(recipe), { level: 1 })]
  })
  return createZip(Object.fromEntries(entries), { level: 1 })
}

export function createOpenedFile(content: FileContent, name = "export") {
  return { ...createMemorySource(encodeContent(content)), name, release: () => {} }
}

function createTemporaryFile(): TemporaryFile {
  const chunks: Uint8Array[] = []
  return {
    appendChunk: (chunk) => void chunks.push(chunk),
    openSource: () => createMemorySource(concatBytes(...chunks)),
  }
}

export const memoryEnvironment = { createTemporaryFile, reportProgress: async () => {} }

export function readContent(content: FileContent) {
  return readFiles([createOpenedFile(content)], memoryEnvironment)
}

/** Like `readContent`, and throws where the file gives no recipes. */
export async function readRecipes(content: FileContent) {
  const result = await readContent(content)
  if (result.kind !== "ok") throw new Error(`Expected recipes, got ${JSON.stringify(result)}`)
  return { ...result, drafts: result.items.map((item) => item.draft) }
}

export async function readFirstDraft(content: FileContent) {
  return (await readRecipes(content)).drafts[0]
}
