import { spawn } from "node:child_process"
import { once } from "node:events"
import { resolveFromRoot } from "./paths"

/** Runs the Expo CLI without telemetry or network look-ups. Rejects on a non-zero exit code. */
export async function runExpo(
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const cliPath = resolveFromRoot("node_modules/expo/bin/cli")
  const child = spawn(process.execPath, [cliPath, ...cliArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...environment },
  })
  const [exitCode] = await once(child, "exit")
  if (exitCode !== 0) throw new Error(`expo ${cliArguments.join(" ")} exited with code ${exitCode}`)
}
