import fc from "fast-check"
import { expect, test } from "vitest"
import { readText } from "./readText"
import { listWords } from "./vocabulary"

const OPTIONS = { seed: 4, numRuns: 60 }
const TITLES = ["Crème Brûlée", "Leek and Potato Soup", "Roast Chicken", "Parkin"]
const INGREDIENTS = [
  "2 eggs",
  "1½ cups flour",
  "200 g crème fraîche",
  "1 onion, chopped",
  "3 tbsp oil",
]
const STEPS = [
  "Sauté the onion.",
  "In a bowl, whisk the eggs.",
  "Bake for 20 minutes. Leave to cool.",
  "Serve warm.",
]
const REMARKS = [
  "",
  "Hello Pat,",
  "Salt",
  "For the glaze:",
  "It was a wet week.",
  "0:45 Mixing",
  "Tips",
  "Love, Jo",
  "and then the",
]

const recipeTexts = fc
  .tuple(
    fc.constantFrom(...TITLES),
    fc.constantFrom([[], []], [[""], [""]], [["Ingrédients"], ["Method:"]]),
    fc.shuffledSubarray(INGREDIENTS, { minLength: 2 }),
    fc.shuffledSubarray(STEPS, { minLength: 1 }),
  )
  .map(([title, [ingredientsLabel, stepsLabel], ingredients, steps]) =>
    [title, "Serves 4", ...ingredientsLabel, ...ingredients, ...stepsLabel, ...steps].join("\n"),
  )

test.each([
  ["CRLF line ends", (text) => text.replace(/\n/g, "\r\n")],
  ["CR line ends", (text) => text.replace(/\n/g, "\r")],
  ["double spacing", (text) => text.replace(/\n/g, "\n\n")],
  ["indents and trailing spaces", (text) => text.replace(/\n/g, "  \n\t")],
  ["runs of no-break spaces", (text) => text.replace(/ /g, " \u00a0 ")],
  ["decomposed accents", (text) => text.normalize("NFD")],
  ["quote marks", (text) => text.replace(/^/gm, "> ")],
])("the draft is the same with %s", (_, transform) => {
  fc.assert(
    fc.property(recipeTexts, (text) => {
      expect(readText(transform(text))).toEqual({ ...readText(text), servings: 4 })
    }),
    OPTIONS,
  )
})

test.each(["toUpperCase", "toLowerCase"])("%s changes only the case of the draft", (method) => {
  const readInLowerCase = (text) => JSON.stringify(readText(text)).toLowerCase()
  fc.assert(
    fc.property(recipeTexts, (text) => {
      expect(readInLowerCase(text[method]())).toBe(readInLowerCase(text))
    }),
    OPTIONS,
  )
})

test("every word of lines in any order is in the draft exactly once", () => {
  const lineLists = fc.array(fc.constantFrom(...TITLES, ...INGREDIENTS, ...STEPS, ...REMARKS), {
    minLength: 6,
    maxLength: 30,
  })
  fc.assert(
    fc.property(lineLists, (lines) => {
      const draft = readText(lines.join("\n"))
      fc.pre(draft !== undefined)
      const fields = [draft.title, ...draft.ingredients, ...draft.steps, draft.notes]
      expect(listWords(fields.join(" ")).sort()).toEqual(listWords(lines.join(" ")).sort())
    }),
    OPTIONS,
  )
})

test("arbitrary text gives no error and no blank line", () => {
  const fragments = fc.oneof(
    fc.string({ unit: "binary", maxLength: 3 }),
    fc.constantFrom(
      ..."\n\n\n  \t:,.()|*#>-•1½",
      "Ingredients",
      "Method",
      "Step 1",
      "Serves",
      "Prep",
    ),
    fc.constantFrom(...INGREDIENTS, ...STEPS),
  )
  fc.assert(
    fc.property(fc.array(fragments, { maxLength: 60, size: "max" }), (parts) => {
      const { ingredients = [], steps = [] } = readText(parts.join("")) ?? {}
      expect([...ingredients, ...steps].map((line) => line.trim())).not.toContain("")
    }),
    { ...OPTIONS, numRuns: 400 },
  )
})

// Quadratic work on these inputs would exceed the test runner's timeout.
test.each([" ", "(", "[", "*", "1", "1 ", "a", "#a ", "> ", "www.", ", ", "Mix. "])(
  "reads a recipe that is followed by a long run of %j",
  (fragment) => {
    const text = `Parkin\n${INGREDIENTS.join("\n")}\n\n${fragment.repeat(100_000 / fragment.length)}`
    expect(readText(text).title).toBe("Parkin")
  },
)
