import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js"

const HASH_BYTE_COUNT = 16

/** The first 128 bits of a SHA-256 digest, as 32 hexadecimal digits. */
export function formatDigest(digest: Uint8Array): string {
  return bytesToHex(digest.subarray(0, HASH_BYTE_COUNT))
}

export function hashContent(content: string | Uint8Array): string {
  return formatDigest(sha256(typeof content === "string" ? utf8ToBytes(content) : content))
}
