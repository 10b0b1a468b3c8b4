import { TEST_CLIENT_ID } from "@/dev/drive/testClient"
import { buildDevExtension } from "@/dev/extension/buildDevExtension"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { afterAll, describe, expect, it } from "vitest"
import { buildReleaseExtension, countBytesWithoutFonts, readExtensionFiles } from "./extension"

const directory = mkdtempSync(path.join(tmpdir(), "butterdish-extension-"))
afterAll(() => rmSync(directory, { recursive: true }))

async function readOutput(name: string) {
  return (await readExtensionFiles(directory))[name].toString()
}

async function hasTestLogin() {
  const files = Object.values(await readExtensionFiles(directory))
  return files.some((content) => content.includes(TEST_CLIENT_ID))
}

describe.each(["chrome", "firefox"] as const)("the shipped %s extension", (browser) => {
  it("is under 300 KB without its fonts", async () => {
    await buildReleaseExtension(browser, directory, {})
    expect(await countBytesWithoutFonts(directory)).toBeLessThan(300_000)
  })

  it("lacks the test login that the dev build holds", async () => {
    await buildDevExtension(directory, "http://app.test", "http://drive.test")
    expect(await hasTestLogin()).toBe(true)
    await buildReleaseExtension(browser, directory, {})
    expect(await hasTestLogin()).toBe(false)
  })

  it("has no standing access to any site", async () => {
    await buildReleaseExtension(browser, directory, {})
    expect(await readOutput("manifest.json")).not.toMatch(
      /"(host_permissions|content_scripts|externally_connectable|web_accessible_resources|tabs)"/,
    )
  })
})

describe("EXTENSION_APP_URL", () => {
  it.each([
    ["https://box.example", "https://box.example/"],
    ["https://box.example/app", "https://box.example/app/"],
    ["https://box.example/app/index.html?/settings", "https://box.example/app/"],
    ["http://localhost:3000/", "http://localhost:3000/"],
  ])("compiles %s as %s", async (appUrl, expected) => {
    await buildReleaseExtension("chrome", directory, { EXTENSION_APP_URL: appUrl })
    expect((await readOutput("background.js")).includes(`"${expected}"`)).toBe(true)
  })

  it.each(["box.example", "http://box.example"])("refuses %s", async (appUrl) => {
    const build = buildReleaseExtension("chrome", directory, { EXTENSION_APP_URL: appUrl })
    await expect(build).rejects.toThrow("must be an https or loopback URL")
  })
})
