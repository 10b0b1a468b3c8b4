import { createRecipe } from "@/test/builders/recipe"
import { createFakeSystem } from "@/test/fakes/fakeSystem"
import fc from "fast-check"
import { readFileSync } from "node:fs"
import { expect, test } from "vitest"
import { collectText } from "../../text/writeChunk"
import { readBundle } from "./readBundle"
import { writeBundle } from "./writeBundle"

const PAGE = { id: "page-id", imageRef: "page.jpg", ocrText: "Lemon Loaf" }
const VALID_RECIPE = { id: "a", title: "Scones", ingredients: [{ raw: "1 egg" }], steps: ["Bake."] }

function writeBundleText(recipes, overrides = {}) {
  const source = {
    recipes,
    categories: [{ id: "category-id", recordIds: ["category-id"], name: "Baking", sortOrder: 1 }],
    includesNotes: true,
    includesPages: true,
    createId: createFakeSystem().createId,
    reportProgress: async () => {},
    readImageBase64: async (imageRef) => btoa(imageRef),
    ...overrides,
  }
  return collectText((write) => writeBundle(source, write))
}

async function writeAndRead(recipes, overrides?) {
  return readBundle(JSON.parse(await writeBundleText(recipes, overrides))).items
}

test("any text survives the round trip", async () => {
  const text = fc.string({ unit: "binary", minLength: 1 })
  const property = fc.asyncProperty(text, fc.array(text), text, async (title, steps, notes) => {
    const [item] = await writeAndRead([createRecipe({}, { title, steps, notes })])
    expect(item.draft).toMatchObject({ title, steps, notes })
  })
  await fc.assert(property, { seed: 1 })
})

test("a page that two recipes share arrives with both", async () => {
  const items = await writeAndRead([1, 2].map(() => createRecipe({}, { pages: [PAGE] })))
  const expectedPages = [{ imageBase64: btoa("page.jpg"), ocrText: "Lemon Loaf" }]
  expect(items.map((item) => item.pages)).toEqual([expectedPages, expectedPages])
})

test.each([
  ["the record id", { id: "private" }],
  ["the revision", { rev: "private" }],
  ["cooking history", { lastCookedAt: "private" }],
  ["earlier versions", { earlierVersions: [{ title: "private" }] }],
  ["unknown fields", { remoteFileId: "private" }],
  ["image refs", { imageRef: "private" }],
  ["page ids", { pages: [{ ...PAGE, id: "private" }] }],
  ["category ids", { categoryIds: ["private"] }],
  ["a device path", { sourceUrl: "file:///private/recipe.html" }],
])("a bundle omits %s", async (_, overrides) => {
  expect(await writeBundleText([createRecipe({}, overrides)])).not.toContain("private")
})

test("notes are omitted on request", async () => {
  const text = await writeBundleText([createRecipe({ notes: "private" })], { includesNotes: false })
  expect(text).not.toContain("private")
})

test("pages are omitted on request", async () => {
  const [item] = await writeAndRead([createRecipe({}, { pages: [PAGE] })], { includesPages: false })
  expect(item.pages).toEqual([])
})

test("a recipe is shared without an image that is not on the device", async () => {
  const recipe = createRecipe({}, { imageRef: "photo.jpg", pages: [PAGE] })
  const items = await writeAndRead([recipe], { readImageBase64: async () => undefined })
  expect(items).toMatchObject([{ imageBase64: undefined, pages: [] }])
})

test.each([
  [undefined, "not-a-bundle"],
  [[VALID_RECIPE], "not-a-bundle"],
  [{ recipes: [] }, "not-a-bundle"],
  [{ version: 1 }, "not-a-bundle"],
  [{ version: 3, packages: {} }, "not-a-bundle"],
  [{ version: 2, recipes: [] }, "newer-version"],
  [{ version: 2, format: "butterdish-bundle" }, "newer-version"],
  [{ version: 1, recipes: [VALID_RECIPE], pages: [] }, "ok"],
])("%j is read as %s", (value, expectedKind) => {
  expect(readBundle(value).kind).toBe(expectedKind)
})

test.each([
  ["invalid", null],
  ["invalid", { ...VALID_RECIPE, steps: [1] }],
  ["too-long", { ...VALID_RECIPE, notes: "x".repeat(100_001) }],
])("a recipe that is %s does not block the rest", (reason, badRecipe) => {
  expect(readBundle({ version: 1, recipes: [badRecipe, VALID_RECIPE] })).toMatchObject({
    items: [{ draft: { title: "Scones" } }],
    skipped: [{ index: 0, reason }],
  })
})

test("every entry of any JSON is either read or reported", () => {
  const property = fc.property(fc.array(fc.jsonValue()), fc.jsonValue(), (recipes, pages) => {
    const { items, skipped } = readBundle({ version: 1, recipes, pages, images: pages })
    expect(items.length + skipped.length).toBe(recipes.length)
  })
  fc.assert(property, { seed: 1 })
})

test("a bundle of format 1 opens whole", () => {
  const text = readFileSync("test/fixtures/format-1/recipes.butterdish", "utf8")
  const jpegBase64 = expect.stringMatching(/^\/9j\//)
  expect(readBundle(JSON.parse(text)).items).toMatchObject([
    {
      draft: {
        title: "Crème Caramel",
        categoryNames: ["Puddings"],
        servings: 6,
        prepMin: 15,
        cookMin: 45,
        ingredients: [
          "For the caramel:",
          "½ cup sugar",
          "For the custard:",
          "3-4 eggs",
          "500 ml milk",
        ],
        steps: ["Melt the sugar.", "Pour on the custard and bake."],
        notes: "Chill it overnight.",
        sourceUrl: "https://example.com/caramel",
      },
      imageBase64: jpegBase64,
    },
    {
      draft: { title: "Plum Jam", yieldText: "makes 2 1/2 cups", needsReview: true, doubtful: [1] },
      pages: [{ imageBase64: jpegBase64, ocrText: "Plum Jam" }],
    },
  ])
})
