import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { readPage } from "./readPage"

const PAGE_URL = "https://example.com/leek-soup"
const INGREDIENTS = ["3 leeks", "1.5 tsp salt", "2 slices bread", "1 tbsp butter"]
const STEPS = [
  "Slice the leeks and rinse them well under the cold tap.",
  "Simmer with the salt.",
  "Fry the bread in the butter.",
]
const RECIPE = {
  "@type": "Recipe",
  name: "Leek Soup",
  recipeYield: "4",
  recipeIngredient: INGREDIENTS,
  recipeInstructions: STEPS,
}
const RECIPE_JSON = JSON.stringify(RECIPE)
const EXPECTED_DRAFT = { title: "Leek Soup", servings: 4, ingredients: INGREDIENTS, steps: STEPS }

const buildScript = (text) => `<script type="application/ld+json">${text}</script>`
const buildJsonLd = (properties = {}) => buildScript(JSON.stringify({ ...RECIPE, ...properties }))
const buildItems = (texts, attributes = "") =>
  texts.map((text) => `<li ${attributes}>${text}</li>`).join("")

describe("JSON-LD", () => {
  test.each([
    ["a plain script", buildScript(RECIPE_JSON)],
    [
      "an unquoted type in capitals",
      `<SCRIPT id=a TYPE=application/ld+json>${RECIPE_JSON}</SCRIPT>`,
    ],
    ["a script after a broken one", buildScript('{"Recipe" ::') + buildScript(RECIPE_JSON)],
    ["CDATA markers", buildScript(`//<![CDATA[\n${RECIPE_JSON}\n//]]>`)],
    ["a trailing semicolon", buildScript(`${RECIPE_JSON};`)],
    ["a trailing comma", buildScript(RECIPE_JSON.replace(/}$/, ",}"))],
    ["a raw line break", buildScript(RECIPE_JSON.replace("Leek Soup", "Leek\nSoup"))],
    ["a script's source", `<script>show({"author":{},"schema":${RECIPE_JSON}})</script>`],
    ["a string in a script", `<script>push(${JSON.stringify(RECIPE_JSON)})</script>`],
    ["an attribute", `<div data-schema="${RECIPE_JSON.replaceAll('"', "&quot;")}"></div>`],
  ])("reads %s", (_, html) => {
    expect(readPage(html, PAGE_URL)).toEqual({ ...EXPECTED_DRAFT, sourceUrl: PAGE_URL })
  })

  test("leaves out the site's categories and description", () => {
    const html = buildJsonLd({ recipeCategory: "Trending", description: "The best soup ever!" })
    expect(readPage(html, "")).toEqual(EXPECTED_DRAFT)
  })

  test("a saved file takes its link from the recipe", () => {
    expect(readPage(buildJsonLd({ url: PAGE_URL }), "").sourceUrl).toBe(PAGE_URL)
  })

  test("chooses the recipe that the page is named after", () => {
    const html = `<title>Leek Soup | A Blog</title>${buildJsonLd({ name: "Pea Salad" })}${buildJsonLd()}`
    expect(readPage(html, PAGE_URL).title).toBe("Leek Soup")
  })

  test("a listing of whole recipes has none of its own", () => {
    const scripts = ["Pea", "Bean", "Fish", "Corn"].map((name) => buildJsonLd({ name }))
    expect(readPage(`<title>All soups</title>${scripts.join("")}`, PAGE_URL)).toBeUndefined()
  })

  test("a recipe with no method anywhere is flagged", () => {
    expect(readPage(buildJsonLd({ recipeInstructions: [] }), PAGE_URL)).toMatchObject({
      ingredients: INGREDIENTS,
      steps: [],
      needsReview: true,
    })
  })

  test.each([
    ["no steps", { recipeInstructions: [] }],
    ["steps in one paragraph", { recipeInstructions: STEPS.join(" ") }],
    ["a cut-off summary for steps", { recipeInstructions: "A warming soup that my" }],
    ["no ingredients", { recipeIngredient: [] }],
    ["no amounts", { recipeIngredient: ["leeks", "salt", "bread", "butter"] }],
  ])("data with %s is completed from the text and flagged", (_, properties) => {
    const text = `<h2>Ingredients</h2><ul>${buildItems(INGREDIENTS)}</ul><h2>Method</h2><ol>${buildItems(STEPS)}</ol>`
    expect(readPage(buildJsonLd(properties) + text, PAGE_URL)).toMatchObject({
      ...EXPECTED_DRAFT,
      needsReview: true,
    })
  })
})

describe("JSON-LD that omits lines of the page", () => {
  const garnish = ["2 rashers bacon", "50 ml cream"]
  const laterSteps = ["Grill the bacon until crisp.", "Swirl in the cream and serve."]
  const ingredientList = `<h2>Ingredients</h2><ul>${buildItems(INGREDIENTS)}</ul>`
  const garnishList = `<h3>Garnish</h3><ul>${buildItems(garnish)}</ul>`
  const method = `<h2>Method</h2><ol>${buildItems(STEPS)}</ol>`
  const readBody = (body) => readPage(buildJsonLd() + body, PAGE_URL)

  test.each([
    ["the last group", ingredientList + garnishList, [...INGREDIENTS, "Garnish:", ...garnish]],
    [
      "the first group",
      `<div class="ingredients"><h2>Ingredients</h2>${garnishList}<h3>Soup</h3><ul>${buildItems(INGREDIENTS)}</ul></div>`,
      ["Garnish:", ...garnish, "Soup:", ...INGREDIENTS],
    ],
    [
      "the end of a list",
      `<h2>Ingredients</h2><ul>${buildItems([...INGREDIENTS, ...garnish])}</ul>`,
      [...INGREDIENTS, ...garnish],
    ],
  ])("is flagged and gains %s of ingredients", (_, list, ingredients) => {
    expect(readBody(list + method)).toMatchObject({ ingredients, needsReview: true })
  })

  test.each([
    ["list items", `<h2>Method</h2><ol>${buildItems([...STEPS, ...laterSteps])}</ol>`, laterSteps],
    [
      "items with photos",
      `<h2>Method</h2><ol>${buildItems([...STEPS, ...laterSteps].map((step) => `${step}<img srcset="${"a.jpg 1w,".repeat(500)}">`))}</ol>`,
      laterSteps,
    ],
    ["paragraphs", `<h2>Method</h2><p>${[...STEPS, ...laterSteps].join("<p>")}`, laterSteps],
    [
      "a section",
      `${method}<h3>Garnish</h3><ol>${buildItems(laterSteps)}</ol>`,
      ["Garnish:", ...laterSteps],
    ],
  ])("is flagged and gains later steps in %s", (_, section, addedSteps) => {
    expect(readBody(ingredientList + section)).toMatchObject({
      steps: [...STEPS, ...addedSteps],
      needsReview: true,
    })
  })

  test.each([
    [
      "may be a remark",
      `<h2>Method</h2><ol>${buildItems([...STEPS, "Leeks are at their best in winter."])}</ol>`,
    ],
    [
      "is outside the text that is read",
      `<div class="promo"><ol>${buildItems([...STEPS, ...laterSteps])}</ol></div>`,
    ],
  ])("is only flagged where a later step %s", (_, section) => {
    expect(readBody(ingredientList + section)).toMatchObject({ steps: STEPS, needsReview: true })
  })

  test.each([
    ["notes", `${ingredientList}${method}<h3>Notes</h3><ul>${buildItems(laterSteps)}</ul>`],
    [
      "the list in other units",
      `${ingredientList}<ul>${buildItems(["450 g leeks", "9 g salt", "60 g bread", "14 g butter"])}</ul>${method}`,
    ],
    [
      "a shop's products",
      `${ingredientList}<h3>Shop the ingredients</h3><ul>${buildItems(["500 g Valley Farm Finest", "1 kg Miller's Choice"])}</ul>${method}`,
    ],
  ])("is not assumed where the page adds only %s", (_, body) => {
    expect(readBody(body)).toEqual({ ...EXPECTED_DRAFT, sourceUrl: PAGE_URL })
  })
})

describe("a recipe card beside JSON-LD", () => {
  const card = `<div class="card-ingredients"><h3>Ingredients</h3>
    <h4>Soup</h4><ul>${buildItems(INGREDIENTS.slice(0, 2))}</ul>
    <p><strong>Croutons</strong></p><ul>${buildItems(INGREDIENTS.slice(2))}</ul></div>
    <div class="card-recipe-notes"><h3>Notes</h3><p>It freezes well.</p></div>
    <p class="comment-notes">Your address will not be published.</p>`

  test.each([
    ["adds headings", INGREDIENTS],
    ["adds a group that the data lacks", INGREDIENTS.slice(0, 2)],
    ["restores a cut decimal", INGREDIENTS.with(1, "5 tsp salt")],
  ])("%s", (_, recipeIngredient) => {
    expect(readPage(buildJsonLd({ recipeIngredient }) + card, PAGE_URL).ingredients).toEqual([
      "Soup:",
      ...INGREDIENTS.slice(0, 2),
      "Croutons:",
      ...INGREDIENTS.slice(2),
    ])
  })

  test("flags a recipe only where lines were added", () => {
    const htmls = [INGREDIENTS, INGREDIENTS.slice(0, 2)].map(
      (recipeIngredient) => buildJsonLd({ recipeIngredient }) + card,
    )
    expect(htmls.map((html) => readPage(html, PAGE_URL).needsReview)).toEqual([undefined, true])
  })

  test("adds the recipe's notes", () => {
    expect(readPage(buildJsonLd() + card, PAGE_URL).notes).toBe("It freezes well.")
  })
})

test.each([
  ["microdata", "itemprop", 'itemscope itemtype="https://schema.org/'],
  ["RDFa", "property", 'typeof="schema:'],
])("reads %s", (_, property, typePrefix) => {
  const html = `<div ${typePrefix}Recipe">
    <p ${property}="author" ${typePrefix}Person"><b ${property}="name">A Cook</b></p>
    <h2 ${property}="name">Leek Soup</h2><img ${property}="image" src="/soup.jpg">
    <meta ${property}="totalTime" content="PT95M"><p ${property}="recipeYield">Serves 4</p>
    <ul>${buildItems(INGREDIENTS, `${property}="recipeIngredient"`)}</ul>
    <ol ${property}="recipeInstructions">${buildItems(STEPS)}</ol></div>`
  expect(readPage(html, PAGE_URL)).toMatchObject({
    ...EXPECTED_DRAFT,
    totalMin: 95,
    imageUrl: "https://example.com/soup.jpg",
    needsReview: false,
  })
})

describe("malformed pages", () => {
  test.each([
    ["elements", "<div>".repeat(20_000)],
    ["microdata", '<div itemtype="Recipe" itemprop="step">'.repeat(5_000)],
    ["JSON", buildScript(`${"[".repeat(20_000)}"Recipe"${"]".repeat(20_000)}`)],
    ["unclosed JSON", buildScript(`${"[".repeat(20_000)}"Recipe"]`)],
  ])("deeply nested %s give no recipe", (_, html) => {
    expect(readPage(html, PAGE_URL)).toBeUndefined()
  })

  test("any mixture of fragments gives a draft with ingredients, or none", () => {
    const fragment = fc.oneof(
      fc.string(),
      fc.nat(RECIPE_JSON.length).map((length) => buildScript(RECIPE_JSON.slice(0, length))),
      fc.constantFrom(
        "<h2>Ingredients</h2>",
        "<h2>Method</h2>",
        "<b>Notes</b>",
        '<div class="ingredients">',
        '<ol class="steps">',
        '<div itemtype="Recipe">',
        '<p itemprop="ingredients">',
        "<table><tr><td>",
        "</div>",
        "<br>",
        buildItems(INGREDIENTS),
        buildItems(STEPS),
      ),
    )
    fc.assert(
      fc.property(
        fc.array(fragment, { maxLength: 30, size: "max" }),
        fc.string(),
        (fragments, url) => readPage(fragments.join(""), url)?.ingredients.length !== 0,
      ),
      { seed: 1, numRuns: 150 },
    )
  })
})
