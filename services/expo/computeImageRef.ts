import { formatDigest } from "@/kitchen/text/hashContent"
import { CryptoDigestAlgorithm, digest } from "expo-crypto"

/** Hashes natively: `hashContent` would block the JavaScript thread on an image's worth of bytes. */
export async function computeImageRef(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
  return `${formatDigest(new Uint8Array(hash))}.jpg`
}
