import { expect, test } from "vitest"

import { readPage } from "./readPage"

const INGREDIENTS = ["200 g oats", "100 g butter", "3 tbsp honey", "Salt"]
const STEPS = [
  "Melt the butter with the honey.",
  "Stir in the oats and the salt.",
  "Bake for 25 minutes, until golden.",
]

const wrapEach = (tagName, texts) =>
  texts.map((text) => `<${tagName}>${text}</${tagName}>`).join("")
const buildList = (texts) => `<ul>${wrapEach("li", texts)}</ul>`
const INGREDIENT_SECTION = `<h2>Ingredients</h2>${buildList(INGREDIENTS)}`
const METHOD_SECTION = `<h2>Method</h2><ol>${wrapEach("li", STEPS)}</ol>`
const GRID_ROWS = [
  ["200 g", "oats"],
  ["100 g", "butter"],
  ["3 tbsp", "honey"],
  ["", "Salt"],
]

function readArticle(body) {
  return readPage(
    `<title>Honey Flapjacks | A Blog</title><meta property="og:image" content="/flapjacks.jpg">
    <h1>A Blog</h1><nav>${buildList(["Ingredients", "5 minute bakes"])}</nav>
    <article><h1>Honey Flapjacks</h1><p>We first ate these on a wet walk by the sea.</p>${body}</article>
    <div id="comments"><p>Bake them for 5 minutes longer if you like them crisp.</p></div>`,
    "https://example.com/flapjacks",
  )
}

test.each([
  ["labelled lists", INGREDIENT_SECTION + METHOD_SECTION],
  ["no labels", buildList(INGREDIENTS) + wrapEach("p", STEPS)],
  [
    "line breaks",
    `<p><b>Ingredients:</b><br>${INGREDIENTS.join("<br>")}</p><p><b>Directions:</b><br>${STEPS.join("<br>")}</p>`,
  ],
  [
    "class names alone",
    `<div class="ingredientList">${wrapEach("div", INGREDIENTS)}</div><div class="recipe-steps">${wrapEach("div", STEPS)}</div>`,
  ],
  ["a repeated list", INGREDIENT_SECTION + buildList(INGREDIENTS) + METHOD_SECTION],
  ["the method first", METHOD_SECTION + INGREDIENT_SECTION],
  [
    "a table",
    `<table>${wrapEach(
      "tr",
      GRID_ROWS.map((cells) => wrapEach("td", cells)),
    )}</table>${METHOD_SECTION}`,
  ],
  [
    "a grid",
    `<h2>Ingredients</h2><section>${wrapEach(
      "div",
      GRID_ROWS.map((cells) => wrapEach("div", cells)),
    )}</section>${METHOD_SECTION}`,
  ],
  [
    "a grid without row elements",
    `<h2>Ingredients</h2><section>${wrapEach("div", GRID_ROWS.flat())}</section>${METHOD_SECTION}`,
  ],
  [
    "amounts marked up by a nutrition plugin",
    buildList(
      GRID_ROWS.map(([amount, name]) => `<span class="nutricalc-amount">${amount}</span> ${name}`),
    ) + METHOD_SECTION,
  ],
  [
    "a class name on only one ingredient",
    INGREDIENT_SECTION.replace("<li>Salt", '<li class="basic-ingredient">Salt') + METHOD_SECTION,
  ],
  [
    "a second list of things to have ready",
    `${INGREDIENT_SECTION}<h3>You will need</h3>${buildList(["1 square tin", "Baking paper"])}${METHOD_SECTION}`,
  ],
  [
    "nutrition facts labelled in another language",
    `${INGREDIENT_SECTION}<h3>Nährwerte</h3>${buildList(["12 g Fett", "4 g Eiweiß"])}${METHOD_SECTION}`,
  ],
  [
    "a step that repeats its ingredients",
    INGREDIENT_SECTION +
      METHOD_SECTION.replace("</li>", "<div>100 g butter, 3 tbsp honey</div></li>"),
  ],
  [
    "an advertisement's label among the steps",
    INGREDIENT_SECTION + METHOD_SECTION.replace("</li>", "</li><li>Anzeige</li>"),
  ],
  ["a copy for printing", (INGREDIENT_SECTION + METHOD_SECTION).repeat(2)],
  [
    "a story before the method",
    `${INGREDIENT_SECTION}<h2>Why I love them</h2><p>They remind me of my first kitchen.</p><h2>How to make flapjacks at home</h2>${wrapEach("p", STEPS)}`,
  ],
  [
    "advertisements between steps",
    `${INGREDIENT_SECTION}<h2>Method</h2>${STEPS.map((step) => `<p>${step}</p><p class="ad-slot">Try our new range of baking tins today.</p>`).join("")}`,
  ],
  [
    "a sign-off",
    `${INGREDIENT_SECTION}<h2>Method</h2>${wrapEach("p", STEPS)}<p>I hope you like them as much as we do!</p>`,
  ],
])("reads a page with %s", (_, body) => {
  expect(readArticle(body)).toMatchObject({
    title: "Honey Flapjacks",
    ingredients: INGREDIENTS,
    steps: STEPS,
    needsReview: true,
  })
})

test.each([
  ["the heading of a recipe card", "Flapjacks", "Flapjacks"],
  ["a card's heading without its prefix", "Recipe: Flapjacks", "Flapjacks"],
  ["the page's where the card's heading names no dish", "Let's get baking", "Honey Flapjacks"],
])("the title is %s", (_, heading, expectedTitle) => {
  const card = `<div><h2>${heading}</h2>${INGREDIENT_SECTION}${METHOD_SECTION}</div>`
  expect(readArticle(card).title).toBe(expectedTitle)
})

test("joins a long remark to its ingredient", () => {
  const remark = "the small porridge kind rather than jumbo, which will not hold together"
  const list = INGREDIENT_SECTION.replace("</li>", `<div>${remark}</div></li>`)
  expect(readArticle(list + METHOD_SECTION).ingredients[0]).toBe(`200 g oats ${remark}`)
})

test("reads an unlabelled method in another language above the ingredients", () => {
  const steps = ["Smelt de boter met de honing in een pan.", "Bak alles 25 minuten in de oven."]
  const list = buildList(["200 g havermout", "100 g boter", "50 g honing"])
  const body = `<h2>Zo gaat het</h2>${wrapEach("p", steps)}<h2>Ingrediënten</h2>${list}`
  expect(readArticle(body).steps).toEqual(steps)
})

test("keeps ingredient headings", () => {
  const topping = `<h3>Topping</h3>${buildList(["50 g chocolate"])}`
  expect(readArticle(INGREDIENT_SECTION + topping + METHOD_SECTION).ingredients).toEqual([
    ...INGREDIENTS,
    "Topping:",
    "50 g chocolate",
  ])
})

test("reads the yield and times above the ingredients", () => {
  const details = "<p>Serves 8-10</p><dl><dt>Cook time</dt><dd>25 minutes</dd></dl>"
  expect(readArticle(details + INGREDIENT_SECTION + METHOD_SECTION)).toMatchObject({
    servings: 8,
    yieldText: "8-10",
    cookMin: 25,
  })
})

test("reads the notes below the method", () => {
  const notes = "<h2>Notes</h2><p>They keep for a week in a tin.</p>"
  expect(readArticle(INGREDIENT_SECTION + METHOD_SECTION + notes).notes).toBe(
    "They keep for a week in a tin.",
  )
})

test("takes the page's preview image", () => {
  expect(readArticle(INGREDIENT_SECTION + METHOD_SECTION).imageUrl).toBe(
    "https://example.com/flapjacks.jpg",
  )
})

test.each([
  [
    "an article",
    "<p>Oats need 2 cups of rain a day.</p><p>Stir your porridge clockwise for luck.</p>",
  ],
  [
    "a round-up",
    buildList(["10 easy oat recipes", "12 honey cake ideas", "7 butter desserts"]) +
      wrapEach("p", STEPS),
  ],
  [
    "a category page",
    buildList(
      ["3 egg omelette", "2 bean chilli", "4 cheese pasta"].map(
        (title) => `<a href="/a">${title}</a>`,
      ),
    ),
  ],
  [
    "a shop's product",
    "<h2>Ingredients</h2><p>Oats (60%), butter, honey.</p><h2>Directions</h2><p>Store the oats in a cool, dry place.</p>",
  ],
  [
    "a hamper's contents",
    `${buildList(INGREDIENTS)}<p>Our oats and honey arrive within 3 working days.</p>`,
  ],
  [
    "nutrition facts",
    buildList(["30g protein", "5g fat", "56g carbohydrate"]) + wrapEach("p", STEPS),
  ],
  [
    "a craft project",
    `<h2>You will need</h2>${buildList(["100 g wool", "2 needles"])}<h2>Instructions</h2><p>Cut the wool and put it on the needles.</p>`,
  ],
  [
    "a recipe in a reader's comment",
    `<div class="comment">${INGREDIENT_SECTION}${METHOD_SECTION}</div>`,
  ],
])("%s has no recipe", (_, body) => {
  expect(readArticle(body)).toBeUndefined()
})
