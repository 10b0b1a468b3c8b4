import { EXTENSION_ARCHIVE_NAME } from "@/config/extensionConfig"
import { copyFile } from "node:fs/promises"
import path from "node:path"
import { DEV_WEB_BUILD_DIRECTORY, WEB_BUILD_DIRECTORY, resolveFromRoot } from "../support/paths"
import { exportWebApp } from "./exportWebApp"
import { packageExtensions } from "./extension"
import { preparePublicDirectories } from "./publicDirectories"
import { generateServiceWorker } from "./serviceWorker"

const EXTENSION_BUILD_DIRECTORY = resolveFromRoot("dist/extension")

const TARGETS: Record<string, () => Promise<void>> = {
  async web() {
    await exportWebApp(resolveFromRoot(), WEB_BUILD_DIRECTORY)
    await generateServiceWorker(WEB_BUILD_DIRECTORY)
    // Settings offers this download. It is added last, so that the service worker does not cache it.
    await TARGETS.extension()
    await copyFile(
      path.join(EXTENSION_BUILD_DIRECTORY, "chrome.zip"),
      path.join(WEB_BUILD_DIRECTORY, EXTENSION_ARCHIVE_NAME),
    )
  },
  extension: () => packageExtensions(EXTENSION_BUILD_DIRECTORY),
  dev: () => exportWebApp(resolveFromRoot("dev"), DEV_WEB_BUILD_DIRECTORY),
}

async function buildTargets(targetNames: string[]): Promise<void> {
  await preparePublicDirectories()
  for (const name of targetNames) await TARGETS[name]()
}

void buildTargets(process.argv.slice(2))
