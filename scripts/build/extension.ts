import { type BrowserName, ICON_SIZES, buildManifest } from "@/extension/manifest"
import { build } from "esbuild"
import { zipSync } from "fflate"
import { existsSync, readFileSync } from "node:fs"
import { copyFile, readFile, readdir, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { parseEnv } from "node:util"
import { resolveFromRoot } from "../support/paths"

const FONT_DIRECTORY = "node_modules/@expo-google-fonts"
const COPIED_FILES = [
  ...ICON_SIZES.map((size) => `assets/icons/extension-${size}.png`),
  "assets/drawings/cards.webp",
  "extension/popup/popup.html",
  `${FONT_DIRECTORY}/playpen-sans/600SemiBold/PlaypenSans_600SemiBold.ttf`,
  `${FONT_DIRECTORY}/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf`,
  `${FONT_DIRECTORY}/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf`,
]

type Environment = Record<string, string | undefined>

interface ExtensionBuild {
  browser: BrowserName
  /** The background script's entry point, relative to the project root. */
  entryPath: string
  /** The values of `process.env` in the bundle. */
  environment: Environment
  publicKey?: string
  outputDirectory: string
}

export async function buildExtension(options: ExtensionBuild): Promise<void> {
  const { browser, entryPath, environment, publicKey, outputDirectory } = options
  const resolveOutput = (name: string): string => path.join(outputDirectory, name)
  await rm(outputDirectory, { recursive: true, force: true })
  await build({
    absWorkingDir: resolveFromRoot(),
    entryPoints: [
      { in: entryPath, out: "background" },
      { in: "extension/links/bridge.ts", out: "bridge" },
      { in: "extension/popup/index.ts", out: "popup" },
      { in: "extension/popup/popup.css", out: "popup" },
    ],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    target: "es2022",
    external: ["*.ttf"],
    define: { "process.env": JSON.stringify(environment) },
  })
  for (const file of COPIED_FILES) {
    await copyFile(resolveFromRoot(file), resolveOutput(path.basename(file)))
  }
  await copyFile(resolveOutput("popup.html"), resolveOutput("settings.html"))
  const { version } = JSON.parse(await readFile(resolveFromRoot("package.json"), "utf8"))
  const manifest = buildManifest({ browser, version, publicKey })
  await writeFile(resolveOutput("manifest.json"), JSON.stringify(manifest, null, 2))
}

/** Returns the URL of the app's directory, which ends in a slash. */
function normalizeAppUrl(appUrl: string): string {
  if (!/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/.test(appUrl)) {
    throw new Error(`EXTENSION_APP_URL must be an https or loopback URL, but is "${appUrl}"`)
  }
  const { origin, pathname } = new URL(appUrl)
  return origin + pathname.replace(/\/index\.html$|\/?$/, "/")
}

/** Builds the shipped extension from the settings in `environment`. */
export async function buildReleaseExtension(
  browser: BrowserName,
  outputDirectory: string,
  environment: Environment,
): Promise<void> {
  const { EXTENSION_APP_URL, EXTENSION_PUBLIC_KEY, EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID } = environment
  await buildExtension({
    browser,
    entryPath: "extension/index.ts",
    environment: {
      EXTENSION_APP_URL: EXTENSION_APP_URL && normalizeAppUrl(EXTENSION_APP_URL),
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    },
    publicKey: EXTENSION_PUBLIC_KEY,
    outputDirectory,
  })
}

/** The content of each file of a built extension, by name. */
export async function readExtensionFiles(directory: string): Promise<Record<string, Buffer>> {
  const names = await readdir(directory)
  const entries = names.map(async (name) => [name, await readFile(path.join(directory, name))])
  return Object.fromEntries(await Promise.all(entries))
}

export async function countBytesWithoutFonts(directory: string): Promise<number> {
  return Object.entries(await readExtensionFiles(directory))
    .filter(([name]) => !name.endsWith(".ttf"))
    .reduce((byteCount, [, content]) => byteCount + content.length, 0)
}

export async function zipExtension(directory: string, archivePath: string): Promise<void> {
  await writeFile(archivePath, zipSync(await readExtensionFiles(directory)))
}

/** Writes a directory and a zip for each browser, with the same `.env` files that Expo reads. */
export async function packageExtensions(outputDirectory: string): Promise<void> {
  const fileValues = [".env", ".env.local"]
    .filter(existsSync)
    .map((file) => parseEnv(readFileSync(file, "utf8")))
  const environment = Object.assign({}, ...fileValues, process.env)
  for (const browser of ["chrome", "firefox"] as const) {
    const directory = path.join(outputDirectory, browser)
    await buildReleaseExtension(browser, directory, environment)
    await zipExtension(directory, `${directory}.zip`)
  }
}
