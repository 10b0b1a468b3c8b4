import { startDriveServer } from "@/dev/drive/server"
import fc from "fast-check"
import { afterEach, beforeEach, describe, expect, it } from "vitest"
import { createDriveClient } from "./createDriveClient"
import { listAllFiles } from "./listAllFiles"

describe("the Drive client, against the loopback server", () => {
  let server
  let client

  beforeEach(async () => {
    server = await startDriveServer("http://localhost")
    const token = server.login.issueToken()
    const getAccessToken = async () => ({ kind: "ok", value: token })
    client = createDriveClient({ fetch, driveOrigin: server.origin, getAccessToken })
  })

  afterEach(() => server.close())

  it("downloads exactly the bytes that it uploaded", async () => {
    const parentId = (await client.createFolder("Recipe Box")).value.id
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 2000 }), async (bytes) => {
      const file = await client.createFile({
        name: "é.jpg",
        mimeType: "image/jpeg",
        parentId,
        bytes,
      })
      expect(await client.downloadFile(file.value.id)).toEqual({ kind: "ok", value: bytes })
    })
    await fc.assert(property, { seed: 1, numRuns: 25 })
  })

  it.each(["Gran's", "back\\slash", "x' or name='Other", "Crème & 50%+"])(
    "finds only the folder named %s",
    async (name) => {
      await client.createFolder(name)
      await client.createFolder("Other")
      expect((await listAllFiles(client, { name })).value).toMatchObject([{ name }])
    },
  )

  it("lists to the last page", async () => {
    server.getDrive().pageSize = 2
    for (const name of "abcde") await client.createFolder(name)
    expect((await listAllFiles(client)).value).toHaveLength(5)
  })

  it("restarts a listing whose page token is rejected", async () => {
    const drive = server.getDrive()
    for (const name of "abc") await client.createFolder(name)
    const faults = [undefined, { kind: "rejected" }]
    Object.assign(drive, { pageSize: 2, injectFault: () => faults.shift() })
    expect((await listAllFiles(client)).value).toHaveLength(3)
  })

  it("treats the deletion of a missing file as a success", async () => {
    server.getDrive().injectFault = () => ({ kind: "not-found" })
    expect((await client.deleteFile("missing")).kind).toBe("ok")
  })

  it("reads the account", async () => {
    expect((await client.getAccount()).value.email).toBe("cook@example.com")
  })

  it("reports a dropped connection as offline", async () => {
    server.getDrive().injectFault = () => ({ kind: "offline" })
    expect(await client.getAccount()).toEqual({ kind: "offline" })
  })
})
