import { startDriveServer } from "@/dev/drive/server"
import { createSyncDevice } from "@/test/builders/syncDevice"
import { createMemorySecretStorage } from "@/test/fakes/memorySecretStorage"
import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { createSyncEngine } from "./createSyncEngine"

const OTHER_EMAIL = "guest@example.com"

let server
let device
let status
let engine
let signInEmail

beforeEach(async () => {
  server = await startDriveServer("http://localhost")
  device = createSyncDevice("phone", server.getDrive())
  status = { preferences: { isEnabled: false } }
  signInEmail = "cook@example.com"
  const authorizer = {
    signIn: async () => ({
      kind: "ok",
      value: { accessToken: server.login.issueToken(signInEmail) },
    }),
    renewCredentials: async () => ({ kind: "unauthorized" }),
  }
  engine = await createSyncEngine({
    services: device.services,
    records: device.records,
    driveAccess: {
      fetch,
      driveOrigin: server.origin,
      secretStorage: createMemorySecretStorage(),
      loadAuthorizer: async () => authorizer,
    },
    getStatus: () => status,
    setStatus: (changes) => Object.assign(status, changes),
    async savePreferences(changes) {
      Object.assign(status.preferences, changes)
      return { kind: "ok" }
    },
  })
  await device.addRecipe({})
  await engine.connect()
})

afterEach(() => server.close())

it("records the time of a complete pass", async () => {
  await engine.requestSync()
  expect(status.preferences.lastSyncAt).toBe("2027-01-01T12:00:00.000Z")
})

it("reports a refused token with the number of waiting changes", async () => {
  server.login.grantsByToken.clear()
  await engine.requestSync()
  expect(status).toMatchObject({ failure: "unauthorized", waitingCount: 1, isSyncing: false })
})

it("reports a full device", async () => {
  vi.spyOn(console, "error").mockImplementationOnce(() => {})
  device.services.storage.writeError = new Error("QuotaExceededError")
  await engine.requestSync()
  expect(status).toMatchObject({ failure: "storage-full", isSyncing: false })
})

it("answers all requests made during a pass with one further pass", async () => {
  const drive = server.getDrive()
  const laterRequests = []
  drive.injectFault = (method) => {
    if (method === "createFile") laterRequests.push(engine.requestSync(), engine.requestSync())
  }
  await engine.requestSync()
  await Promise.all(laterRequests)
  expect(drive.calls).toEqual(["getAccount", "listPage", "createFolder", "createFile", "listPage"])
})

it("sends no request once sync is off", async () => {
  await engine.disconnect()
  await engine.requestSync()
  expect(server.getDrive().calls).toEqual(["getAccount"])
})

it("does not ask for confirmation on returning to the same account", async () => {
  const confirmAccountChange = vi.fn()
  await engine.disconnect()
  await engine.connect(confirmAccountChange)
  expect(confirmAccountChange).not.toHaveBeenCalled()
})

it("copies nothing into a different account before, or without, confirmation", async () => {
  signInEmail = OTHER_EMAIL
  await engine.connect(() => engine.requestSync().then(() => false))
  await engine.requestSync()
  expect(server.getDrive(OTHER_EMAIL).calls).toEqual(["getAccount"])
})

it("copies the box into a different account after confirmation", async () => {
  await engine.requestSync()
  signInEmail = OTHER_EMAIL
  await engine.connect(async () => true)
  await engine.requestSync()
  expect(server.getDrive(OTHER_EMAIL).inspectFiles()).toHaveLength(1)
})
