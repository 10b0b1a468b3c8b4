import { build } from "esbuild"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import type { RecognitionResult } from "@/services/contracts/recognizer"
import { buildRecognizerAssets } from "../build/recognizerAssets"
import { launchChromium } from "../support/chromium"
import { resolveFromRoot } from "../support/paths"
import { startStaticServer } from "../support/staticServer"
import type { RecognizerPageGlobals } from "./recognizerPage"

const PAGE_HTML = '<!doctype html><input type="file"><script src="page.js"></script>'

type RecognizeFile = (filePath: string) => Promise<RecognitionResult>

async function buildSite(directory: string): Promise<void> {
  await buildRecognizerAssets(path.join(directory, "vendor/recognizer"))
  await build({
    entryPoints: [resolveFromRoot("scripts/read/recognizerPage.ts")],
    outfile: path.join(directory, "page.js"),
    bundle: true,
  })
  await writeFile(path.join(directory, "index.html"), PAGE_HTML)
}

/** Calls `run` with the app's browser recogniser, which is served to headless Chromium on loopback. */
export async function runRecognizerSession<Result>(
  run: (recognizeFile: RecognizeFile) => Promise<Result>,
  workerCount?: number,
): Promise<Result> {
  const browser = await launchChromium()
  const directory = await mkdtemp(path.join(tmpdir(), "butterdish-recognizer-"))
  const server = await startStaticServer(directory)
  try {
    await buildSite(directory)
    const page = await browser.newPage()
    await page.goto(`${server.origin}/?workers=${workerCount ?? ""}`)
    return await run(async (filePath) => {
      await page.setInputFiles("input", filePath)
      return page.evaluate(() =>
        (window as unknown as RecognizerPageGlobals).recognizeSelectedFile(),
      )
    })
  } finally {
    await browser.close()
    await server.close()
    await rm(directory, { recursive: true })
  }
}
