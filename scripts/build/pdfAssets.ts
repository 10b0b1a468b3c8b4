import { cp } from "node:fs/promises"
import path from "node:path"
import { resolveFromRoot } from "../support/paths"

// The legacy build runs on older tablets. Some static hosts send the wrong MIME type for ".mjs".
const SOURCES_BY_NAME = {
  "pdf.js": "legacy/build/pdf.min.mjs",
  "pdf.worker.js": "legacy/build/pdf.worker.min.mjs",
  "LICENSE.txt": "LICENSE",
}

export async function copyPdfAssets(outputDirectory: string): Promise<void> {
  for (const [name, source] of Object.entries(SOURCES_BY_NAME)) {
    await cp(resolveFromRoot("node_modules/pdfjs-dist", source), path.join(outputDirectory, name))
  }
}
