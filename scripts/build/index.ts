import { DEV_WEB_BUILD_DIRECTORY, WEB_BUILD_DIRECTORY, resolveFromRoot } from "../support/paths"
import { exportWebApp } from "./exportWebApp"
import { preparePublicDirectories } from "./publicDirectories"
import { generateServiceWorker } from "./serviceWorker"

const TARGETS: Record<string, () => Promise<void>> = {
  async web() {
    await exportWebApp(resolveFromRoot(), WEB_BUILD_DIRECTORY)
    await generateServiceWorker(WEB_BUILD_DIRECTORY)
  },
  dev: () => exportWebApp(resolveFromRoot("dev"), DEV_WEB_BUILD_DIRECTORY),
}

async function buildTargets(targetNames: string[]): Promise<void> {
  await preparePublicDirectories()
  for (const name of targetNames) await TARGETS[name]()
}

void buildTargets(process.argv.slice(2))
