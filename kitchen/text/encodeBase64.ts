import { encode } from "base64-arraybuffer"

export function encodeBase64(bytes: Uint8Array): string {
  return encode(new Uint8Array(bytes).buffer)
}
