import { startLoopbackServer } from "@/scripts/support/loopbackServer"
import { spawn } from "node:child_process"
import { getScreenTitle, openApp, typeRecipe } from "./support/actions"
import { expect, test as base } from "./support/fixtures"

/** Metro compiles the whole app on the first request. */
const COLD_START_TIMEOUT_MS = 600_000

async function findFreePort() {
  const server = await startLoopbackServer(() => {})
  await server.close()
  return new URL(server.origin).port
}

const test = base.extend({
  baseURL: async ({}, provide) => {
    const port = await findFreePort()
    const origin = `http://localhost:${port}`
    const env = { ...process.env, PORT: port, EXPO_UNSTABLE_HEADLESS: "1" }
    const child = spawn("npm", ["run", "dev"], { env, detached: true, stdio: "ignore" })
    try {
      await expect(() => fetch(origin)).toPass({ timeout: COLD_START_TIMEOUT_MS / 4 })
      await provide(origin)
    } finally {
      process.kill(-child.pid)
    }
  },
})

test("`npm run dev` serves an app that saves a recipe", async ({ page }) => {
  test.setTimeout(COLD_START_TIMEOUT_MS)
  await openApp(page)
  await typeRecipe(page, { title: "Scones" })
  await expect(getScreenTitle(page)).toHaveText("Scones")
})
