import { SIGNATURE_SIZE, classifyFile } from "@/kitchen/exchange/fileSignature"
import { readFiles } from "@/kitchen/exchange/readFiles"
import { openBrowserFile } from "@/services/browser/transfer/openBrowserFile"
import { temporaryFiles } from "@/services/browser/transfer/temporaryFiles"
import type { OpenedFile } from "@/services/contracts/transfer"
import { transfer } from "@/i18n/en/transfer"
import { openAsBlob } from "node:fs"
import { basename } from "node:path"
import { readPhotos } from "./readPhotos"

async function openFile(path: string): Promise<OpenedFile> {
  return openBrowserFile(new File([await openAsBlob(path)], basename(path)))
}

async function isPhoto(path: string): Promise<boolean> {
  const file = await openFile(path)
  return classifyFile(await file.readRange(0, Math.min(SIGNATURE_SIZE, file.size))) === "image"
}

/** Reads a file as the Import Preview does. */
async function readImportFile(path: string): Promise<object> {
  const result = await readFiles([await openFile(path)], {
    createTemporaryFile: temporaryFiles.createFile,
    reportProgress: async () => {},
  })
  if (result.kind !== "ok") {
    const reason = result.kind === "backup" ? "backup" : result.reason
    return { drafts: [], refusal: { reason, message: transfer.reasons[reason] } }
  }
  const drafts = result.items.map(({ draft, readImage, pages }) => ({
    ...draft,
    hasImage: readImage !== undefined,
    pageCount: pages.length,
  }))
  return { drafts, skipped: result.skipped }
}

async function printDrafts(paths: string[]): Promise<void> {
  const photoPaths: string[] = []
  for (const path of paths) if (await isPhoto(path)) photoPaths.push(path)
  const photoDrafts = photoPaths.length > 0 ? await readPhotos(photoPaths) : []
  for (const path of paths) {
    const drafts = photoDrafts[photoPaths.indexOf(path)]
    console.log(
      JSON.stringify({ file: path, ...(drafts ? { drafts } : await readImportFile(path)) }),
    )
  }
}

void printDrafts(process.argv.slice(2))
