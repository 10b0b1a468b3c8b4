import { createDraft } from "@/test/builders/recipe"
import { createFakeSystem } from "@/test/fakes/fakeSystem"
import { createMemoryDrive } from "@/test/fakes/memoryDrive"
import { expect, it } from "vitest"
import { createClip } from "./clip"
import { uploadClip } from "./uploadClip"

const clip = createClip(createDraft(), createFakeSystem())

it("uploads the picture before the record that names it", async () => {
  const drive = createMemoryDrive()
  await uploadClip(drive, { ...clip, imageBase64: "AAAA" })
  const [imageFile, recordFile] = drive.inspectFiles()
  const [version] = JSON.parse(new TextDecoder().decode(recordFile.bytes)).versions
  expect(imageFile.path).toBe(`Recipe Box/Pictures/${version.imageRef}`)
})

it("uploads no record where its picture failed", async () => {
  const drive = createMemoryDrive()
  drive.injectFault = (method) => (method === "createFile" ? { kind: "drive-full" } : undefined)
  expect(await uploadClip(drive, { ...clip, imageBase64: "AAAA" })).toEqual({ kind: "drive-full" })
  expect(drive.calls.filter((method) => method === "createFile")).toHaveLength(1)
})

it("repeats the identical file after a lost reply", async () => {
  const drive = createMemoryDrive()
  drive.injectFault = (method) =>
    method === "createFile" ? { kind: "timeout", isReplyLost: true } : undefined
  await uploadClip(drive, clip)
  drive.injectFault = undefined
  await uploadClip(drive, clip)
  const [first, second] = drive.inspectFiles()
  expect(second).toMatchObject({ path: first.path, bytes: first.bytes })
})
