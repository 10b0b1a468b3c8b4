import type { SecretStorage } from "@/services/contracts/sync"

export function createMemorySecretStorage(): SecretStorage {
  let storedSecret: string | undefined
  return {
    readSecret: async () => storedSecret,
    writeSecret: async (secret) => void (storedSecret = secret),
  }
}
