import { listImageRefs } from "@/kitchen/recipe/recipe"
import { CancelledError } from "@/kitchen/text/progress"
import { encodeContent } from "@/test/builders/exportFiles"
import { createDraft } from "@/test/builders/recipe"
import { createWriteContext } from "@/test/builders/writeContext"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import type { ImportCandidate } from "./planImport"
import { saveImport } from "./saveImport"

const ignoreProgress = async () => {}

function createCandidate(index: number, overrides: Partial<ImportCandidate> = {}): ImportCandidate {
  return {
    id: `recipe-${index}`,
    draft: createDraft({ title: `Dish ${index}`, categoryNames: ["Baking"] }),
    sourceType: "shared",
    readImage: async () => encodeContent(`photo ${index}`),
    pages: [{ readImage: async () => encodeContent(`page ${index}`), ocrText: "Lemon Loaf" }],
    missingImageCount: 0,
    isDuplicate: false,
    ...overrides,
  }
}

const CANDIDATES = Array.from({ length: 120 }, (_, index) => createCandidate(index))

async function saveUntil(stopIndex: number) {
  const context = createWriteContext()
  const outcome = await saveImport(context, CANDIDATES, async (fraction) => {
    if (fraction >= stopIndex / CANDIDATES.length) throw new CancelledError()
  })
  return { context, outcome }
}

function assertForEveryStop(
  check: (result: Awaited<ReturnType<typeof saveUntil>>) => Promise<void>,
) {
  const property = fc.asyncProperty(fc.nat(CANDIDATES.length - 1), async (stopIndex) =>
    check(await saveUntil(stopIndex)),
  )
  return fc.assert(property, { seed: 6, numRuns: 10 })
}

describe("saveImport", () => {
  it("saves a recipe with its image, pages and categories", async () => {
    const context = createWriteContext()
    await saveImport(context, [createCandidate(0)], ignoreProgress)
    expect(await context.loadRecipes()).toMatchObject([
      {
        title: "Dish 0",
        imageRef: expect.any(String),
        pages: [{ imageRef: expect.any(String), ocrText: "Lemon Loaf" }],
        categoryIds: [expect.any(String)],
      },
    ])
  })

  it("saves a recipe without its corrupt image, and counts it", async () => {
    const candidate = createCandidate(0, { readImage: async () => new Uint8Array() })
    const outcome = await saveImport(createWriteContext(), [candidate], ignoreProgress)
    expect(outcome).toEqual({ kind: "ok", savedCount: 1, corruptImageCount: 1 })
  })

  it("saves no recipe whose image could not be read from the file", async () => {
    const candidate = createCandidate(0, {
      readImage: () => Promise.reject(new Error("NotReadableError")),
    })
    const outcome = await saveImport(createWriteContext(), [candidate], ignoreProgress)
    expect(outcome).toMatchObject({ kind: "unreadable", savedCount: 0 })
  })

  it("reports full storage", async () => {
    const context = createWriteContext()
    context.services.storage.writeError = new Error("QuotaExceededError")
    expect(await saveImport(context, CANDIDATES, ignoreProgress)).toMatchObject({
      kind: "storage-full",
      savedCount: 0,
    })
  })

  it("counts the recipes that were saved before a cancel", () =>
    assertForEveryStop(async ({ context, outcome }) => {
      expect(outcome).toMatchObject({
        kind: "cancelled",
        savedCount: (await context.loadRecipes()).length,
      })
    }))

  it("keeps exactly the saved recipes' images after a cancel", () =>
    assertForEveryStop(async ({ context }) => {
      const imageRefs = (await context.loadRecipes()).flatMap(listImageRefs)
      expect(new Set(await context.services.images.listImageRefs())).toEqual(new Set(imageRefs))
    }))

  it("adds each recipe once when it is run again after a cancel", () =>
    assertForEveryStop(async ({ context }) => {
      await saveImport(context, CANDIDATES, ignoreProgress)
      expect(await context.loadRecipes()).toHaveLength(CANDIDATES.length)
    }))
})
