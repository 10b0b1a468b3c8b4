import { CancelledError } from "@/kitchen/text/progress"
import { createRecipe } from "@/test/builders/recipe"
import fc from "fast-check"
import { DomUtils, parseDocument } from "htmlparser2"
import { expect, test, vi } from "vitest"
import { buildCookbookDocument } from "./buildDocuments"
import { printDocument } from "./printDocument"

const OPTIONS = { includesPhoto: true, includesScans: () => true, includesNotes: true }

async function printCookbook(
  contents,
  { maxHtmlLength = Infinity, reportProgress = async () => {} } = {},
) {
  const printHtml = vi.fn(async () => ({ kind: "ok" }))
  const services = {
    images: {
      openImage: async (imageRef, size) =>
        imageRef === "photo.jpg" ? { uri: `${size}.jpg`, release() {} } : undefined,
    },
    printer: { maxHtmlLength, inlinesImages: true, getPrintableUri: async (uri) => uri, printHtml },
  }
  const cookbook = buildCookbookDocument({ title: "Book", categories: [], ...contents }, OPTIONS)
  const { kind } = await printDocument(services, cookbook, reportProgress)
  return { kind, html: printHtml.mock.lastCall?.[0] }
}

function listElements(html) {
  return DomUtils.findAll(() => true, parseDocument(html).children)
}

/** The element and attribute names of a cookbook that has `text` in every field. */
async function getMarkupStructure(text) {
  const lines = [`${text}:`, `${text}.`]
  const recipe = createRecipe(
    { title: text, yieldText: text, notes: text, ingredients: lines, steps: lines },
    { sourceUrl: `https://example.com/${text}`, imageRef: "photo.jpg", categoryIds: ["id"] },
  )
  const categories = [{ name: text, recordIds: ["id"] }]
  const { html } = await printCookbook({ title: text, recipes: [recipe], categories })
  return listElements(html).map(({ name, attribs }) => [name, ...Object.keys(attribs)])
}

test("recipe text never becomes markup", async () => {
  const expected = await getMarkupStructure("Plain")
  const unit = fc.constantFrom("<i>", "</title>", '" id="', "' id='", "<!--", "&lt;")
  const property = fc.asyncProperty(
    fc.string({ unit, minLength: 1, maxLength: 4 }),
    async (text) => {
      expect(await getMarkupStructure(text)).toEqual(expected)
    },
  )
  await fc.assert(property, { seed: 1 })
})

test("each entry of long contents links to its recipe", async () => {
  const recipes = Array.from({ length: 90 }, (_, index) =>
    createRecipe({ title: `Pie ${index + 1}` }),
  )
  const elements = listElements((await printCookbook({ recipes })).html)
  const targetTitles = elements
    .filter(({ attribs }) => attribs.class === "entry")
    .map((entry) => elements.find(({ attribs }) => `#${attribs.id}` === entry.attribs.href))
    .map((target) => DomUtils.textContent(DomUtils.getElementsByTagName("h1", target)))
  expect(targetTitles).toEqual(recipes.map(({ title }) => title))
})

test.each([
  [1, "full.jpg"],
  [30, "thumbnail.jpg"],
])("a cookbook of %i recipes inlines %s", async (recipeCount, expectedUri) => {
  const recipes = Array(recipeCount).fill(createRecipe({}, { imageRef: "photo.jpg" }))
  expect((await printCookbook({ recipes })).html).toContain(`src="${expectedUri}"`)
})

test("an image that is not on the device is omitted", async () => {
  const { html } = await printCookbook({ recipes: [createRecipe({}, { imageRef: "absent.jpg" })] })
  expect(html).not.toContain("<img")
})

test("a document past the printer's limit is refused", async () => {
  const result = await printCookbook({ recipes: [createRecipe()] }, { maxHtmlLength: 100 })
  expect(result).toEqual({ kind: "too-large", html: undefined })
})

test("a cancelled document is not printed", async () => {
  const reportProgress = () => Promise.reject(new CancelledError())
  const result = await printCookbook({ recipes: [createRecipe()] }, { reportProgress })
  expect(result).toEqual({ kind: "cancelled", html: undefined })
})
