import { JPEG_WORKER_PATH } from "@/services/browser/images/encodeJpegInWorker"
import { build } from "esbuild"
import { cp, rm } from "node:fs/promises"
import { resolveFromRoot } from "../support/paths"
import { copyPdfAssets } from "./pdfAssets"
import { buildRecognizerAssets } from "./recognizerAssets"

export const DEV_PUBLIC_DIRECTORY = resolveFromRoot("dev/public")
const WEB_ICON_NAMES = ["favicon.png", "web-192.png", "web-512.png", "web-maskable-512.png"]

/** Generates `public/vendor`, and copies `public` to the dev project, where Expo refuses a link. */
export async function preparePublicDirectories(): Promise<void> {
  await buildRecognizerAssets(resolveFromRoot("public/vendor/recognizer"))
  await copyPdfAssets(resolveFromRoot("public/vendor/pdf"))
  await build({
    entryPoints: [resolveFromRoot("services/browser/images/jpegWorker.ts")],
    outfile: resolveFromRoot("public", JPEG_WORKER_PATH),
    bundle: true,
  })
  for (const name of WEB_ICON_NAMES) {
    await cp(resolveFromRoot("assets/icons", name), resolveFromRoot("public/vendor/icons", name))
  }
  await rm(DEV_PUBLIC_DIRECTORY, { recursive: true, force: true })
  await cp(resolveFromRoot("public"), DEV_PUBLIC_DIRECTORY, { recursive: true })
}
