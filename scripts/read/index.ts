import { decodeHtml } from "@/kitchen/reading/html/decodeHtml"
import { readPage } from "@/kitchen/reading/page/readPage"
import { readText } from "@/kitchen/reading/text/readText"
import type { Draft } from "@/kitchen/recipe/draft"
import { decodeText } from "@/kitchen/text/decodeText"
import { readFile } from "node:fs/promises"
import { readPhotos } from "./readPhotos"

async function readDocument(file: string): Promise<Draft[]> {
  const bytes = await readFile(file)
  const draft = /\.html?$/i.test(file)
    ? readPage(decodeHtml(bytes), "")
    : readText(decodeText(bytes))
  return draft ? [draft] : []
}

async function printDrafts(files: string[]): Promise<void> {
  const photoFiles = files.filter((file) => /\.(jpe?g|png|webp)$/i.test(file))
  const photoDrafts = photoFiles.length > 0 ? await readPhotos(photoFiles) : []
  for (const file of files) {
    const drafts = photoDrafts[photoFiles.indexOf(file)] ?? (await readDocument(file))
    console.log(JSON.stringify({ file, drafts }))
  }
}

void printDrafts(process.argv.slice(2))
