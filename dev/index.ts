import { startApp } from "@/app/startApp"
import { createBrowserServices } from "@/services/browser"
import { createDevSyncServices } from "./drive/services"
import { createDevImportingServices } from "./relay/services"
import { type DevServerOrigins, SERVER_ORIGINS_FILE } from "./serverOrigins"

/** Starts the app on the real browser services, with stand-ins for Google and for link fetching. */
async function startDevApp(): Promise<void> {
  const origins: DevServerOrigins = await (await fetch(SERVER_ORIGINS_FILE)).json()
  const services = createBrowserServices()
  startApp({
    ...services,
    ...createDevImportingServices(origins.relayOrigin),
    ...createDevSyncServices(services, origins.driveOrigin),
  })
}

void startDevApp()
