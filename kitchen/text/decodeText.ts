import { legacyHookDecode } from "@exodus/bytes/encoding.js"

/** The WHATWG "decode" algorithm: a byte order mark overrides `encoding`. */
export function decodeText(bytes: Uint8Array, encoding = "utf-8"): string {
  return legacyHookDecode(bytes, encoding)
}
