import { type Browser, type LaunchOptions, chromium } from "@playwright/test"
import { existsSync } from "node:fs"
import path from "node:path"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome", "chrome.exe"]

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
  const directories = (process.env.PATH ?? "").split(path.delimiter)
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate))
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set")
  return executablePath
}

/**
 * No host name resolves except loopback and `*.test`, which maps to loopback. That blocks every
 * request beyond this machine, including those of workers and extensions.
 */
export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--host-resolver-rules=MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      "--no-proxy-server",
      "--disable-gpu",
      "--disable-quic",
      ...extraArguments,
    ],
  }
}

export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch(getLaunchOptions(extraArguments))
}
