import { createImportJob } from "@/test/builders/importJob"
import { LOAF_CUES, LOAF_INGREDIENTS } from "@/test/builders/webContent"
import { expect, test, vi } from "vitest"
import { writeFromCaptions } from "./writeFromCaptions"

const CAPTIONS = LOAF_CUES.join(" ")

test("long captions are read whole, in parts that fit the model", async () => {
  const job = createImportJob({ textModel: { maxInputLength: 70 } })
  await writeFromCaptions(job, CAPTIONS)
  const inputs = new Set(
    vi.mocked(job.services.textModel.generateText).mock.calls.map(([{ input }]) => input),
  )
  expect(inputs.size).toBe(3)
  expect([...inputs].join(" ")).toBe(CAPTIONS)
})

test.each([
  [true, LOAF_INGREDIENTS],
  [false, undefined],
])("the model is downloaded only with consent (%s)", async (hasConsent, expected) => {
  const downloadModel = vi.fn()
  const job = createImportJob({
    textModel: { getStatus: async () => ({ kind: "downloadable", downloadModel }) },
  })
  job.confirmModelDownload.mockResolvedValue(hasConsent)
  expect((await writeFromCaptions(job, CAPTIONS))?.ingredients).toEqual(expected)
  expect(downloadModel).toHaveBeenCalledTimes(Number(hasConsent))
})

test.each([
  ["rejects", () => Promise.reject(new Error("Context overflow"))],
  ["replies in prose", async () => "What a lovely loaf!"],
])("a model that %s gives no recipe", async (_name, generateText) => {
  expect(
    await writeFromCaptions(createImportJob({ textModel: { generateText } }), CAPTIONS),
  ).toBeUndefined()
})

test("no request follows a cancellation", async () => {
  const controller = new AbortController()
  const generateText = vi.fn(async () => {
    controller.abort()
    return "[]"
  })
  await writeFromCaptions(
    createImportJob({ textModel: { generateText }, signal: controller.signal }),
    CAPTIONS,
  )
  expect(generateText).toHaveBeenCalledOnce()
})
