import path from "node:path"

/** npm runs every script with the project root as its working directory. */
export function resolveFromRoot(...segments: string[]): string {
  return path.resolve(process.cwd(), ...segments)
}

export const WEB_BUILD_DIRECTORY = resolveFromRoot("dist/web")
export const DEV_WEB_BUILD_DIRECTORY = resolveFromRoot(".build/dev-web")
