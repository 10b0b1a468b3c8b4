import { DEV_PUBLIC_DIRECTORY, preparePublicDirectories } from "@/scripts/build/publicDirectories"
import { runExpo } from "@/scripts/support/runExpo"
import { writeFile } from "node:fs/promises"
import path from "node:path"
import { SERVER_ORIGINS_FILE } from "./serverOrigins"
import { startDevServers } from "./startDevServers"

async function startDevelopment(): Promise<void> {
  const port = process.env.PORT ?? "8081"
  await preparePublicDirectories()
  const servers = await startDevServers(`http://localhost:${port}`, fetch)
  const originsPath = path.join(DEV_PUBLIC_DIRECTORY, SERVER_ORIGINS_FILE)
  await writeFile(originsPath, JSON.stringify(servers.origins))
  await runExpo(["start", "dev", "--web", "--port", port]).finally(servers.close)
}

void startDevelopment()
