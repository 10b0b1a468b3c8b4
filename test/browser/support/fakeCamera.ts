import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import { getLaunchOptions } from "@/scripts/support/chromium"
import { rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import type { Page } from "@playwright/test"
import { test } from "./fixtures"
import { renderCard } from "./scanActions"

// Chromium opens the file when the camera starts, and plays a single JPEG as a still video.
const VIDEO_PATH = path.join(tmpdir(), `butterdish-camera-${process.pid}.mjpeg`)

/** Gives the tests of the calling file a camera. `context.clearPermissions` denies it. */
export function installFakeCamera() {
  test.use({
    permissions: ["camera"],
    launchOptions: getLaunchOptions([
      "--deny-permission-prompts",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ]),
  })
  test.afterEach(() => rm(VIDEO_PATH, { force: true }))
}

export async function showCardToCamera(page: Page, card: RecognizedPage) {
  await writeFile(VIDEO_PATH, (await renderCard(page, card)).buffer)
}
