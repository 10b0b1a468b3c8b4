import { isImageBlock } from "@/kitchen/pages/pageModel"
import { renderPageText } from "@/kitchen/pages/renderPageText"
import { createRecipeFields } from "@/test/builders/recipe"
import { expect, test } from "vitest"
import { buildRecipeBlocks, isImageOnly } from "./buildRecipeBlocks"

const PRINT_OPTIONS = { includesPhoto: false, includesScans: isImageOnly, includesNotes: true }
const METRIC = { conversion: { system: "metric", getGramsPerCup: () => undefined } }
const PAGES = [{ id: "page", imageRef: "scan.jpg", ocrText: "" }]

test.each([
  ["scaled servings", { servings: 2 }, { scaleFactor: 3 }, "6 servings"],
  ["scaled amounts", { ingredients: ["1 cup rice"] }, { scaleFactor: 3 }, "• 3 cups rice"],
  [
    "the scale of a recipe without servings",
    { servings: undefined },
    { scaleFactor: 0.5 },
    "Amounts × ½",
  ],
  ["that steps are not scaled", {}, { scaleFactor: 2 }, "steps are for the original size"],
  [
    "the times",
    { prepMin: 20, cookMin: 75 },
    {},
    "Prep 20 min · Cooking 1 hr 15 min · Total 1 hr 35 min",
  ],
  [
    "step numbers that run across headings",
    { steps: ["Cake:", "Bake.", "Icing:", "Beat."] },
    {},
    "Cake:\n1. Bake.\nIcing:\n2. Beat.",
  ],
  ["a doubtful line", { ingredients: ["7 eggs"], doubtful: [0] }, {}, "7 eggs (check this)"],
  ["converted measures", { ingredients: ["1 lb beef"] }, METRIC, /1 lb beef \(45\d g\)/],
  ["converted temperatures", { steps: ["Bake at 350°F."] }, METRIC, "350°F (180°C)"],
])("a page shows %s", (_, draft, options, expected) => {
  const blocks = buildRecipeBlocks(createRecipeFields(draft), { ...PRINT_OPTIONS, ...options })
  expect(renderPageText({ kind: "recipe", blocks })).toMatch(expected)
})

test.each([
  ["a typed recipe", { imageRef: "photo.jpg", pages: PAGES }, []],
  ["a recipe kept as a scan", { imageRef: "photo.jpg", pages: PAGES, steps: [] }, ["scan.jpg"]],
  [
    "a recipe kept as a photo",
    { imageRef: "photo.jpg", ingredients: [], steps: [] },
    ["photo.jpg"],
  ],
])("with pictures off, %s prints only the images that it needs", (_, overrides, expectedRefs) => {
  const blocks = buildRecipeBlocks(createRecipeFields({}, overrides), PRINT_OPTIONS)
  expect(blocks.filter(isImageBlock).map((block) => block.imageRef)).toEqual(expectedRefs)
})

test("a source that is not a web address is not linked", () => {
  const recipe = createRecipeFields({ sourceUrl: "javascript:alert(1)" })
  expect(buildRecipeBlocks(recipe, PRINT_OPTIONS).map(({ kind }) => kind)).not.toContain("source")
})
