import { getStringAsync, setStringAsync } from "expo-clipboard"
import type { Clipboard } from "../contracts/device"

export const clipboard: Clipboard = {
  writeText: (text) => setStringAsync(text),
  readText: () => getStringAsync().catch(() => ""),
}
