import { createScanPage, createTestScan } from "@/test/builders/scanBatch"
import { CARDS } from "@/test/builders/scanCards"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  appendPages,
  patchCandidates,
  patchPage,
  removePage,
  reopenSkippedCandidates,
  rotatePage,
} from "./batchEdits"
import { changeIngredient, confirmIngredient } from "./draftEdits"
import type { ScanCandidate } from "./scanBatch"

type TestScan = ReturnType<typeof createTestScan>

function listCandidates({ batch }: TestScan) {
  return batch.candidates.map(({ draft, pageIds }) => `${draft.title}: ${pageIds.join(" ")}`)
}

function patchFirstCandidate(scan: TestScan, changes: Partial<ScanCandidate>) {
  scan.applyEdit((batch) => patchCandidates(batch, [batch.candidates[0].id], changes))
}

function setJoinsPrevious(scan: TestScan, pageId: string, joinsPrevious: boolean) {
  scan.applyEdit((batch) => patchPage(batch, pageId, { joinsPrevious }))
}

describe("grouping", () => {
  test.each([
    ["two cards", [CARDS.scones, CARDS.soup], ["Cheese Scones: page-1", "Carrot Soup: page-2"]],
    ["a card and its back", [CARDS.scones, CARDS.back], ["Cheese Scones: page-1 page-2"]],
    ["two recipes on a page", [CARDS.twoRecipes], ["Cheese Scones: page-1", "Carrot Soup: page-1"]],
  ])("proposes the recipes of %s", (_, cards, expected) => {
    expect(listCandidates(createTestScan(cards))).toEqual(expected)
  })

  test.each(["handwritten", "blank"] as const)("a %s page has an empty draft", (name) => {
    const [{ draft }] = createTestScan([CARDS[name]]).batch.candidates
    expect(draft).toEqual({ title: "", ingredients: [], steps: [] })
  })

  test("a recipe is offered once the page after it has been recognised", () => {
    const scan = createTestScan([CARDS.scones, CARDS.soup, CARDS.back], 2)
    expect(listCandidates(scan)).toEqual(["Cheese Scones: page-1"])
  })

  test("the user's grouping overrides the proposal", () => {
    const scan = createTestScan([CARDS.scones, CARDS.handwritten], 1)
    setJoinsPrevious(scan, "page-2", true)
    scan.recognizePage("page-2", CARDS.handwritten)
    expect(listCandidates(scan)).toEqual(["Cheese Scones: page-1 page-2"])
  })

  test("a late page is not proposed as the back of an accepted recipe", () => {
    const scan = createTestScan([CARDS.scones])
    patchFirstCandidate(scan, { decision: "accepted" })
    scan.applyEdit((batch) => appendPages(batch, [createScanPage(2)]))
    scan.recognizePage("page-2", CARDS.back)
    expect(listCandidates(scan)).toEqual(["Cheese Scones: page-1", ": page-2"])
  })

  test("a split gives each part its own recipe", () => {
    const scan = createTestScan([CARDS.scones, CARDS.back])
    setJoinsPrevious(scan, "page-2", false)
    expect(listCandidates(scan)).toEqual(["Cheese Scones: page-1", ": page-2"])
  })

  test("a merge does not offer an accepted recipe again", () => {
    const scan = createTestScan([CARDS.twoRecipes, CARDS.handwritten])
    patchFirstCandidate(scan, { decision: "accepted" })
    setJoinsPrevious(scan, "page-2", true)
    expect(listCandidates(scan)).toEqual(["Cheese Scones: page-1", "Carrot Soup: page-1 page-2"])
  })

  test("the back of a removed card does not join the card before it", () => {
    const scan = createTestScan([CARDS.soup, CARDS.scones, CARDS.back])
    scan.applyEdit((batch) => removePage(batch, "page-2"))
    expect(listCandidates(scan)).toEqual(["Carrot Soup: page-1", ": page-3"])
  })
})

describe("corrections", () => {
  test.each<[string, (scan: TestScan) => void]>([
    ["a split", (scan) => setJoinsPrevious(scan, "page-2", false)],
    ["a merge", (scan) => setJoinsPrevious(scan, "page-3", true)],
    ["a new page", (scan) => scan.applyEdit((batch) => appendPages(batch, [createScanPage(4)]))],
    [
      "a rotation",
      (scan) => scan.applyEdit((batch) => rotatePage(batch, "page-1", createScanPage(1))),
    ],
    [
      "a merge with a page that is still being recognised",
      (scan) => {
        scan.applyEdit((batch) => patchPage(batch, "page-3", { content: undefined }))
        setJoinsPrevious(scan, "page-3", true)
        scan.recognizePage("page-3", CARDS.handwritten)
      },
    ],
  ])("survive %s", (_, changeBatch) => {
    const scan = createTestScan([CARDS.misreadScones, CARDS.back, CARDS.handwritten])
    const draft = changeIngredient(scan.batch.candidates[0].draft, 1, "¾ cup grated cheese")
    patchFirstCandidate(scan, { draft: { ...confirmIngredient(draft, 1), title: "Sunday Scones" } })
    changeBatch(scan)
    expect(scan.batch.candidates[0].draft).toMatchObject({
      title: "Sunday Scones",
      ingredients: ["2 cups flour", "¾ cup grated cheese", "3 eggs"],
      doubtful: [],
    })
  })

  test("an unconfirmed line is still doubtful after a split", () => {
    const scan = createTestScan([CARDS.misreadScones, CARDS.back])
    setJoinsPrevious(scan, "page-2", false)
    expect(scan.batch.candidates[0].draft.doubtful).toEqual([1])
  })
})

describe("status", () => {
  test("is recognizing while a page is unread", () => {
    expect(createTestScan([CARDS.scones], 0).batch.status).toBe("recognizing")
  })

  test("is done when every recipe is decided", () => {
    const scan = createTestScan([CARDS.scones])
    patchFirstCandidate(scan, { decision: "skipped" })
    expect(scan.batch.status).toBe("done")
  })

  test("is reviewing again when the skipped recipes are reopened", () => {
    const scan = createTestScan([CARDS.scones])
    patchFirstCandidate(scan, { decision: "skipped" })
    scan.applyEdit(reopenSkippedCandidates)
    expect(scan.batch.status).toBe("reviewing")
  })
})

test("after any splits and merges, the groups hold every page once and in order", () => {
  const cards = fc.array(fc.constantFrom(...Object.values(CARDS)), { minLength: 1, maxLength: 6 })
  const regroupings = fc.array(fc.tuple(fc.integer({ min: 1, max: 6 }), fc.boolean()))
  const property = fc.property(cards, regroupings, (pageCards, changes) => {
    const scan = createTestScan(pageCards)
    for (const [pageNumber, joins] of changes) setJoinsPrevious(scan, `page-${pageNumber}`, joins)
    const groups = new Set(scan.batch.candidates.map(({ pageIds }) => pageIds.join()))
    expect([...groups].join()).toBe(scan.batch.pages.map(({ id }) => id).join())
  })
  fc.assert(property, { seed: 5, numRuns: 60 })
})
