import { EXTENSION_ARCHIVE_NAME } from "@/config/extensionConfig"
import { zipExtension } from "@/scripts/build/extension"
import { DEV_PUBLIC_DIRECTORY, preparePublicDirectories } from "@/scripts/build/publicDirectories"
import { resolveFromRoot } from "@/scripts/support/paths"
import { runExpo } from "@/scripts/support/runExpo"
import { writeFile } from "node:fs/promises"
import path from "node:path"
import { buildDevExtension } from "./extension/buildDevExtension"
import { SERVER_ORIGINS_FILE } from "./serverOrigins"
import { startDevServers } from "./startDevServers"

async function prepareExtension(appOrigin: string, driveOrigin: string): Promise<void> {
  const directory = resolveFromRoot("dist/extension/dev")
  await buildDevExtension(directory, appOrigin, driveOrigin)
  await zipExtension(directory, path.join(DEV_PUBLIC_DIRECTORY, EXTENSION_ARCHIVE_NAME))
  console.log(`Browser button: at chrome://extensions, load unpacked (or reload) ${directory}`)
}

async function startDevelopment(): Promise<void> {
  const port = process.env.PORT ?? "8081"
  const appOrigin = `http://localhost:${port}`
  await preparePublicDirectories()
  const servers = await startDevServers(appOrigin, fetch)
  const originsPath = path.join(DEV_PUBLIC_DIRECTORY, SERVER_ORIGINS_FILE)
  await writeFile(originsPath, JSON.stringify(servers.origins))
  await prepareExtension(appOrigin, servers.origins.driveOrigin)
  // Metro cannot serve a lazy chunk from outside its project root, and the app is outside `dev/`.
  const environment = { EXPO_NO_METRO_LAZY: "1" }
  await runExpo(["start", "dev", "--web", "--port", port], environment).finally(servers.close)
}

void startDevelopment()
