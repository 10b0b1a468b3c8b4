import { createMemorySecretStorage } from "@/test/fakes/memorySecretStorage"
import { expect, it, vi } from "vitest"
import { createTokenProvider, saveCredentials } from "./credentials"

const NOW = 1000
const RENEWAL = { kind: "ok", value: { accessToken: "new" } }

async function createProvider(credentials) {
  const storage = createMemorySecretStorage()
  await saveCredentials(storage, credentials)
  const renewCredentials = vi.fn(async () => RENEWAL)
  const getAccessToken = createTokenProvider(storage, { renewCredentials }, () => NOW)
  return { storage, renewCredentials, getAccessToken }
}

it.each([
  [NOW + 1, "old"],
  [undefined, "old"],
  [NOW, "new"],
])("with an expiry time of %s provides the %s token", async (expiresAt, expected) => {
  const { getAccessToken } = await createProvider({ accessToken: "old", expiresAt })
  expect(await getAccessToken()).toEqual({ kind: "ok", value: expected })
})

it("renews once for requests that are refused together", async () => {
  const { getAccessToken, renewCredentials } = await createProvider({ accessToken: "old" })
  await Promise.all([getAccessToken("old"), getAccessToken("old"), getAccessToken("old")])
  expect(renewCredentials).toHaveBeenCalledOnce()
})

it("discards a renewal that finishes after sync was turned off", async () => {
  const { getAccessToken, renewCredentials, storage } = await createProvider({ accessToken: "old" })
  renewCredentials.mockImplementation(() => storage.writeSecret(undefined).then(() => RENEWAL))
  expect(await getAccessToken("old")).toEqual({ kind: "unauthorized" })
  expect(await storage.readSecret()).toBeUndefined()
})

it("asks for a sign-in where the secret cannot be decrypted", async () => {
  const { getAccessToken, storage } = await createProvider({ accessToken: "old" })
  storage.readSecret = () => Promise.reject(new Error("Could not decrypt the value"))
  expect(await getAccessToken()).toEqual({ kind: "unauthorized" })
})
