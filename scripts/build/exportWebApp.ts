import { mkdir, rename, rm } from "node:fs/promises"
import path from "node:path"
import { runExpo } from "../support/runExpo"

export async function exportWebApp(
  projectDirectory: string,
  outputDirectory: string,
): Promise<void> {
  // Expo writes only inside the project that it exports.
  const exportDirectory = path.join(projectDirectory, ".expo/web-export")
  await runExpo(
    ["export", "--platform", "web", "--output-dir", exportDirectory, projectDirectory],
    {
      WEB_BASE_URL: ".",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  )
  await rm(outputDirectory, { recursive: true, force: true })
  await mkdir(path.dirname(outputDirectory), { recursive: true })
  await rename(exportDirectory, outputDirectory)
}
