import { DEV_WEB_BUILD_DIRECTORY, WEB_BUILD_DIRECTORY, resolveFromRoot } from "../support/paths"
import { exportWebApp } from "./exportWebApp"
import { preparePublicDirectories } from "./publicDirectories"

const TARGETS: Record<string, () => Promise<void>> = {
  web: () => exportWebApp(resolveFromRoot(), WEB_BUILD_DIRECTORY),
  dev: () => exportWebApp(resolveFromRoot("dev"), DEV_WEB_BUILD_DIRECTORY),
}

async function buildTargets(targetNames: string[]): Promise<void> {
  await preparePublicDirectories()
  for (const name of targetNames) await TARGETS[name]()
}

void buildTargets(process.argv.slice(2))
