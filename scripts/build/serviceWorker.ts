import path from "node:path"
import { generateSW } from "workbox-build"

const MAX_FILE_BYTES = 32 * 1024 * 1024

export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, "service-worker.js"),
    globDirectory: webDirectory,
    globPatterns: ["**/*"],
    // The default ignores node_modules, which is part of the exported fonts' paths.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // The query holds the route, and every route is the same document.
    ignoreURLParametersMatching: [/.*/],
    clientsClaim: true,
    // A new version waits until every tab has closed, so it never interrupts cooking or editing.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  })
  if (warnings.length > 0) throw new Error(`Incomplete precache manifest: ${warnings.join(" ")}`)
}
