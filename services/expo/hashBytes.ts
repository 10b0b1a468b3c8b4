import { formatDigest } from "@/kitchen/text/hashContent"
import { CryptoDigestAlgorithm, digest } from "expo-crypto"

export async function hashBytes(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)
  return formatDigest(new Uint8Array(hash))
}
