import { defineConfig } from "@playwright/test"
import { getLaunchOptions } from "./scripts/support/chromium"

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: "75%",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000 },
  // Every test runs at phone width. The acceptance checks and `@desktop` tests also run wide.
  projects: [
    { name: "phone", use: { viewport: { width: 390, height: 844 } }, grepInvert: /@desktop/ },
    { name: "desktop", use: { viewport: { width: 1280, height: 800 } }, grep: /@check-|@desktop/ },
  ],
})
