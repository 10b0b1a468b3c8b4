import fc from "fast-check"
import { expect, test } from "vitest"

import { readSchemaRecipes } from "./readSchemaRecipes"

function readRecipe(properties, pageUrl?) {
  return readSchemaRecipes({ "@type": "Recipe", name: "Leek Soup", ...properties }, pageUrl)[0]
}

const buildStep = (text, name?) => ({ "@type": "HowToStep", text, name })
const buildSection = (name, ...texts) => ({
  "@type": "HowToSection",
  name,
  itemListElement: texts.map((text) => buildStep(text)),
})

test.each([
  ["third in an array", [{ "@type": "WebSite" }, null, { "@type": "Recipe", name: "Soup" }]],
  ["in a graph", { "@graph": [{ "@type": "Recipe", name: "Soup" }] }],
  ["as a main entity", { "@type": "WebPage", mainEntity: { "@type": "Recipe", name: "Soup" } }],
  ["with several types", { "@type": ["NewsArticle", "Recipe"], headline: "Soup" }],
  [
    "with full terms",
    { "@type": "https://schema.org/Recipe", "schema:name": { "@value": "Soup" } },
  ],
])("finds a recipe %s", (_, json) => {
  expect(readSchemaRecipes(json).map(({ title }) => title)).toEqual(["Soup"])
})

test.each([
  [["0.66666668653488 cup oats"], ["⅔ cup oats"]],
  [["&amp;frac12; <a href='/leeks'>leek</a>", " ", null], ["½ leek"]],
  [["milk (<2% fat) &amp; cream"], ["milk (<2% fat) & cream"]],
  [
    ["1 leek ((sliced))", "1 egg (, beaten)"],
    ["1 leek (sliced)", "1 egg (beaten)"],
  ],
  [
    ["**Topping**", "- 1 egg", "For the base", "2 pears"],
    ["Topping:", "1 egg", "For the base:", "2 pears"],
  ],
  ["2 leeks\r\n1 onion", ["2 leeks", "1 onion"]],
  ["2 leeks, sliced, 1 onion", ["2 leeks, sliced", "1 onion"]],
  [
    [["2 leeks"], ["1 onion"]],
    ["2 leeks", "1 onion"],
  ],
  [[{ "@type": "PropertyValue", value: 2, unitText: "cups", name: "stock" }], ["2 cups stock"]],
])("reads the ingredients %j", (recipeIngredient, expected) => {
  expect(readRecipe({ recipeIngredient }).ingredients).toEqual(expected)
})

test.each([
  [
    "two sections",
    [buildSection("Soup", "Chop.", "Simmer."), buildSection("Croutons", "Fry.")],
    ["Soup:", "Chop.", "Simmer.", "Croutons:", "Fry."],
  ],
  ["a section named after the method", [buildSection("Directions", "Chop.")], ["Chop."]],
  [
    "one numbered string",
    "1. Chop for 1.5 minutes. 2. Simmer.",
    ["Chop for 1.5 minutes.", "Simmer."],
  ],
  [
    "a string with other numbers",
    "Heat to gas 4. Serves 5. Eat.",
    ["Heat to gas 4. Serves 5. Eat."],
  ],
  ["paragraphs run together", "Chop the leeks.Simmer them.", ["Chop the leeks.", "Simmer them."]],
  [
    "escaped markup",
    "&lt;p&gt;Chop.&lt;/p&gt;&lt;p&gt;Saut&amp;eacute;.&lt;/p&gt;",
    ["Chop.", "Sauté."],
  ],
  [
    "a hard-wrapped step",
    [buildStep("Chop the leeks\r\nand the onion.")],
    ["Chop the leeks and the onion."],
  ],
  [
    "a name that repeats the text",
    [buildStep("Chop the leeks.", "Chop the…")],
    ["Chop the leeks."],
  ],
  ["a name that is a number", [buildStep("Chop.", "Step 1")], ["Chop."]],
  ["a name of its own", [buildStep("Chop.", "The leeks")], ["The leeks:", "Chop."]],
  ["a name with no text", [buildStep(undefined, "Chop.")], ["Chop."]],
  ["bare step numbers", ["1 Chop.", "2 Simmer."], ["Chop.", "Simmer."]],
])("reads steps from %s", (_, recipeInstructions, expected) => {
  expect(readRecipe({ recipeInstructions }).steps).toEqual(expected)
})

test.each([
  [undefined, undefined, undefined],
  [4, 4, undefined],
  ["8-10", 8, "8-10"],
  ["makes 2 1/2 cups", undefined, "2 1/2 cups"],
  [["6", "6 servings"], 6, undefined],
  [["24", "24 biscuits"], undefined, "24 biscuits"],
  [["8", "1 loaf"], 8, "1 loaf"],
  [{ "@type": "QuantitativeValue", value: 4 }, 4, undefined],
])("reads the yield %j", (recipeYield, servings, yieldText) => {
  expect(readRecipe({ recipeYield })).toMatchObject({ servings, yieldText })
})

test.each([
  ["PT95M", 95],
  ["P0DT1H5M", 65],
  ["1 hour 10 minutes", 70],
  [{ "@type": "Duration", maxValue: "PT20M" }, 20],
  ["PT0M", undefined],
  ["", undefined],
])("reads the total time %j without inventing other times", (totalTime, totalMin) => {
  expect(readRecipe({ totalTime })).toMatchObject({
    totalMin,
    prepMin: undefined,
    cookMin: undefined,
  })
})

test.each([
  ["/soup.jpg", "https://example.com/soup.jpg"],
  [["", "//cdn.example.com/soup.jpg"], "https://cdn.example.com/soup.jpg"],
  [{ "@type": "ImageObject", url: "a.jpg?w=1&amp;h=2" }, "https://example.com/soups/a.jpg?w=1&h=2"],
  ["javascript:run()", undefined],
  ["file:///soup.jpg", undefined],
])("resolves the image %j", (image, expected) => {
  expect(readRecipe({ image }, "https://example.com/soups/leek").imageUrl).toBe(expected)
})

test("follows a reference to an image elsewhere in the graph", () => {
  const graph = [
    { "@type": "Recipe", name: "Soup", image: { "@id": "#photo" } },
    { "@type": "ImageObject", "@id": "#photo", contentUrl: "https://example.com/soup.jpg" },
  ]
  expect(readSchemaRecipes(graph)[0].imageUrl).toBe("https://example.com/soup.jpg")
})

test("keeps a file's categories and description", () => {
  expect(
    readRecipe({ recipeCategory: ["Soups, Winter", "Soups"], description: "Freezes well." }),
  ).toMatchObject({ categoryNames: ["Soups", "Winter"], notes: "Freezes well." })
})

test("any JSON in any property gives only non-empty lines", () => {
  const names = [
    "name",
    "recipeIngredient",
    "recipeInstructions",
    "recipeYield",
    "totalTime",
    "image",
    "url",
    "recipeCategory",
  ]
  const properties = fc.dictionary(fc.constantFrom(...names), fc.jsonValue())
  fc.assert(
    fc.property(properties, (values) => {
      const lines = readSchemaRecipes({ ...values, "@type": "Recipe" }).flatMap((draft) => [
        ...draft.ingredients,
        ...draft.steps,
      ])
      return lines.every((line) => line.trim() !== "")
    }),
    { seed: 1 },
  )
})
