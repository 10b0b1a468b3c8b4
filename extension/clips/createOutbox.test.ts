import { createDraft } from "@/test/builders/recipe"
import { createFakeSystem } from "@/test/fakes/fakeSystem"
import { createMemoryStorage } from "@/test/fakes/memoryStorage"
import { expect, it, vi } from "vitest"
import type { ClipStatus } from "../messages"
import { createClip } from "./clip"
import { createOutbox } from "./createOutbox"

function createFixture(status: ClipStatus = { kind: "saved" }) {
  const storage = createMemoryStorage()
  const system = createFakeSystem()
  const sendClip = vi.fn().mockResolvedValue(status)
  const outbox = createOutbox(storage, system, sendClip)
  async function clickButton(draft = createDraft()) {
    const clip = createClip(draft, system)
    await outbox.addClip(clip, Promise.resolve(undefined))
    return outbox.deliverClip(clip.key)
  }
  return { storage, system, sendClip, outbox, clickButton }
}

it("sends one clip for two simultaneous clicks", async () => {
  const { clickButton, sendClip } = createFixture()
  const statuses = await Promise.all([clickButton(), clickButton()])
  expect(statuses).toEqual([{ kind: "saved" }, { kind: "saved", isRepeat: true }])
  expect(sendClip).toHaveBeenCalledTimes(1)
})

it("retries a waiting clip with its first id and rev", async () => {
  const { clickButton, sendClip } = createFixture({ kind: "waiting", reason: "timeout" })
  await clickButton()
  await clickButton()
  expect(sendClip.mock.calls[1]).toEqual(sendClip.mock.calls[0])
})

it("keeps a clip across a restart that interrupts the loading of its image", async () => {
  const { outbox, storage, system, sendClip } = createFixture()
  const clip = createClip(createDraft(), system)
  void outbox.addClip(clip, new Promise(() => {}))
  const restartedOutbox = createOutbox(createMemoryStorage(storage.items), system, sendClip)
  await expect.poll(() => restartedOutbox.listClips()).toEqual([clip])
})

it("rejects a clip that cannot be stored", async () => {
  const { clickButton, storage } = createFixture()
  storage.writeError = new Error("Quota exceeded")
  await expect(clickButton()).rejects.toThrow("storage-full")
})

it("keeps none of a delivered recipe's text", async () => {
  const { clickButton, storage } = createFixture()
  await clickButton()
  expect([...storage.items.values()].join()).not.toContain("Lemon")
})

it("sends a saved recipe again once its receipt is cleared", async () => {
  const { clickButton, outbox, sendClip } = createFixture()
  await clickButton()
  await outbox.clearReceipts(sendClip.mock.calls[0][0].key)
  expect(await clickButton()).toEqual({ kind: "saved" })
})

it.each([
  ["saved", 1],
  ["opened", 2],
] as const)("sends a clip that was %s a minute ago %i times in all", async (kind, expected) => {
  const { clickButton, sendClip, system } = createFixture({ kind })
  await clickButton()
  system.time += 60_000
  await clickButton()
  expect(sendClip).toHaveBeenCalledTimes(expected)
})

it.each([
  ["the same recipe at two URLs once", {}, 1],
  ["each of two links with the same title", { ingredients: [], steps: [] }, 2],
])("sends %s", async (_, content, expected) => {
  const { clickButton, sendClip } = createFixture()
  await clickButton(createDraft({ ...content, sourceUrl: "https://a.example/1" }))
  await clickButton(createDraft({ ...content, sourceUrl: "https://a.example/2" }))
  expect(sendClip).toHaveBeenCalledTimes(expected)
})
