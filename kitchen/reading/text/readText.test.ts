import { describe, expect, test } from "vitest"
import { readText } from "./readText"

const PANCAKES = {
  title: "Thin Pancakes",
  ingredients: ["2 eggs", "1 cup flour", "300 ml milk"],
  steps: ["Whisk everything together.", "Fry in butter."],
}
const LIST = PANCAKES.ingredients.join("\n")
const METHOD = PANCAKES.steps.join("\n")
const RECIPE = `Thin Pancakes\n\n${LIST}\n\n${METHOD}`

describe("layouts", () => {
  test.each([
    ["labels", `Thin Pancakes\nIngredients:\n${LIST}\nMETHOD\n${METHOD}`],
    [
      "bold labels within lines",
      `Thin Pancakes\n**Ingredients:** ${PANCAKES.ingredients.join(" ")}\n**Method:** ${PANCAKES.steps.join(" ")}`,
    ],
    ["labels as tabs", `Thin Pancakes\nIngredients\nMethod\n${LIST}\n${METHOD}`],
    ["only an ingredients label", `Thin Pancakes\nYou will need\n${LIST}\n${METHOD}`],
    ["no labels or blank lines", `Thin Pancakes\n${LIST}\n${METHOD}`],
    ["labelled steps first", `Thin Pancakes\nMethod\n${METHOD}\nIngredients\n${LIST}`],
    ["unlabelled steps first", `Thin Pancakes\n\n${METHOD}\n\n${LIST}`],
    ["a one-paragraph method", `THIN PANCAKES\n${LIST}\n${PANCAKES.steps.join(" ")}`],
    ["typed columns", `Thin Pancakes\n2 eggs\t\t1 cup flour\n300 ml milk\n${METHOD}`],
    ["nested quoting", `${RECIPE}\n\nSent from my tablet`.replace(/^/gm, "> > ")],
    ["chat timestamps", RECIPE.replace(/^(?=.)/gm, "[03/04/2026, 10:15:02] Mum: ")],
    ["chat timestamps with a dash", RECIPE.replace(/^(?=.)/gm, "3/4/26, 9:15 PM - Mum: ")],
    ["speaker names", RECIPE.replace(/^(?=.)/gm, "Mum: ")],
    [
      "a labelled caption on one line",
      "Thin Pancakes 🥞 Ingredients: - 2 eggs - 1 cup flour - 300 ml milk Method: 1. Whisk everything together. 2. Fry in butter.",
    ],
    [
      "an unlabelled caption on one line",
      "Thin Pancakes: 2 eggs, 1 cup flour and 300 ml milk. Whisk everything together. Fry in butter.",
    ],
    [
      "emoji as markers",
      "🥞 Thin Pancakes 🥞\n🥚 2 eggs\n🌾 1 cup flour\n🥛 300 ml milk\n1️⃣ Whisk everything together.\n2️⃣ Fry in butter.",
    ],
    [
      "Markdown",
      `# Thin Pancakes
      ![A stack](stack.jpg)
      ## Ingredients
      - [ ] **2** [eggs](https://shop.example/eggs)

      | Ingredient | Amount |
      | --- | --- |
      | flour | 1 cup |
      | milk | 300 ml |
      ## Method
      ### Step 1
      Whisk *everything* together.
      ### Step 2
      Fry in butter.`,
    ],
    [
      "the controls and fragments of a web page",
      `Jump to Recipe Print Recipe
      Thin Pancakes
      Ingredients
      1x 2x 3x
      ▢
      2 eggs
      ▢
      1
      cup
      flour
      ▢ 300 ml milk
      Instructions
      Step 1
      Whisk everything together.
      Advertisement
      2
      Fry in butter.`,
    ],
  ])("reads a recipe with %s", (_, text) => {
    expect(readText(text)).toEqual(PANCAKES)
  })

  test("reads a list with no title or method", () => {
    expect(readText(LIST)).toEqual({ title: "", ingredients: PANCAKES.ingredients, steps: [] })
  })

  test("reads a method with no list", () => {
    expect(readText("Shortbread\nRub 4 oz butter into 6 oz flour. Bake slowly.")).toEqual({
      title: "Shortbread",
      ingredients: [],
      steps: ["Rub 4 oz butter into 6 oz flour.", "Bake slowly."],
    })
  })

  test("reads an unlabelled recipe in another language", () => {
    expect(
      readText("Rødgrød\n500 g bær\n100 g sukker\nKog bærrene i en gryde.\nRør sukkeret i."),
    ).toEqual({
      title: "Rødgrød",
      ingredients: ["500 g bær", "100 g sukker"],
      steps: ["Kog bærrene i en gryde.", "Rør sukkeret i."],
    })
  })
})

describe("titles", () => {
  test.each([
    ["GRAN'S TOAD-IN-THE-HOLE (EASY)", "Gran's Toad-in-the-Hole (Easy)"],
    ["3 Bean Fritter Stack", "3 Bean Fritter Stack"],
    ["15-Minute Pancakes", "15-Minute Pancakes"],
    ["Stir Fry Pancakes", "Stir Fry Pancakes"],
    ["How to make pancakes", "How to make pancakes"],
    ["Recipe: Pancakes", "Pancakes"],
    ["Pancakes (serves 4)", "Pancakes"],
    ["Subject: Fwd: Re: Pancakes", "Pancakes"],
    ["Hi, here's my recipe for thin pancakes:", "Thin pancakes"],
    ["Dear Pat,", ""],
  ])("%j gives the title %j", (line, title) => {
    expect(readText(`${line}\n${LIST}\n${METHOD}`)).toMatchObject({ ...PANCAKES, title })
  })
})

describe("ingredients", () => {
  test.each([
    ["without amounts", "bread\ntomatoes\nolive oil", ["bread", "tomatoes", "olive oil"]],
    [
      "with a count in parentheses",
      "(2) 14 oz cans beans\n1 onion",
      ["(2) 14 oz cans beans", "1 onion"],
    ],
    ["in a numbered list", "1. 2 eggs\n2. 1 cup milk", ["2 eggs", "1 cup milk"]],
    ["with a dash after the amount", "2 - eggs\n1 - cup milk", ["2 - eggs", "1 - cup milk"]],
    [
      "after a label on one line",
      "You need: 2 oz butter, softened, 1 egg and a little milk",
      ["2 oz butter, softened", "1 egg", "a little milk"],
    ],
    [
      "that wrap",
      "1 lb plums, halved and\nstoned\n1 egg (or two\nsmall ones)",
      ["1 lb plums, halved and stoned", "1 egg (or two small ones)"],
    ],
    [
      "under sub-headings",
      "For the base\n2 eggs\nTopping\n1 oz sugar\nLEMON CURD\n1 lemon",
      ["For the base:", "2 eggs", "Topping:", "1 oz sugar", "LEMON CURD:", "1 lemon"],
    ],
  ])("reads ingredients %s", (_, list, ingredients) => {
    expect(readText(`Supper\n${list}\nMix well.`)).toEqual({
      title: "Supper",
      ingredients,
      steps: ["Mix well."],
    })
  })

  test("joins ingredients that wrap at the same width as the method", () => {
    const draft = readText(`8 oz stoneground wholemeal
flour
2 tablespoons soft brown sugar
olive oil
Stir the flour and the sugar
together with some of the oil.`)
    expect(draft.ingredients).toEqual([
      "8 oz stoneground wholemeal flour",
      "2 tablespoons soft brown sugar",
      "olive oil",
    ])
  })

  test("collects the ingredients of components that each have a method", () => {
    const draft = readText(
      "Sponge\n4 eggs\n8 oz flour\nBeat and bake.\nFor the filling\n5 fl oz cream\nWhip it.",
    )
    expect(draft).toMatchObject({
      ingredients: ["4 eggs", "8 oz flour", "For the filling:", "5 fl oz cream"],
      steps: ["Beat and bake.", "Whip it."],
    })
  })

  test("does not repeat the ingredients that a labelled method lists again", () => {
    const draft = readText(`Ingredients\n${LIST}\nMethod\nWhisk:\n2 eggs\n1 cup flour\nFry.`)
    expect(draft.ingredients).toEqual(PANCAKES.ingredients)
  })
})

describe("steps", () => {
  test.each([
    ["before an amount", "Beat the butter and the sugar until pale, then add\n2 eggs at a time."],
    [
      "before a number that continues no list",
      "Put the dough in the mixer and knead it well on speed\n3. Leave to rise.",
    ],
    ["before a gas mark", "Heat the oven to gas mark\n4. Grease a tin."],
    [
      "before a capital",
      "Bring the milk slowly to the boil, and then stir in\nthe cream, a little grated nutmeg and some finest\nParmesan cheese.",
    ],
    [
      "before the word of a label",
      "Tip the eggs into a large bowl with all the other dry\ningredients.",
    ],
  ])("joins a step that wraps %s", (_, step) => {
    expect(readText(`${LIST}\n\n${step}\n\nServe.`).steps).toEqual([
      step.replace(/\n/g, " "),
      "Serve.",
    ])
  })

  test.each([
    [["whisk the eggs and the milk into the flour", "fry in a very hot pan with some butter"]],
    [["Whisk.", "Cook 20 minutes."]],
    [["Whisk.", "Tip: a fork will do.", "Fry."]],
    [["Whisk.", "The batter should be thin."]],
  ])("keeps each of the steps %j", (steps) => {
    expect(readText(`${LIST}\n${steps.join("\n")}`).steps).toEqual(steps)
  })
})

describe("other fields", () => {
  test("reads a yield and times whose values are on their own lines", () => {
    const draft = readText(
      `Thin Pancakes\nServes 8-10\nPrep Time\n10 mins\nCook 1 hr\n${LIST}\n${METHOD}`,
    )
    expect(draft).toEqual({ ...PANCAKES, servings: 8, yieldText: "8-10", prepMin: 10, cookMin: 60 })
  })

  test.each([
    ["Source: https://recipes.example/pancakes.", "https://recipes.example/pancakes"],
    ["www.recipes.example/pancakes", "https://www.recipes.example/pancakes"],
    ["My pan: https://shop.example/pan", undefined],
    ["Source: javascript:alert(1)", undefined],
  ])("%j gives the source link %s", (line, sourceUrl) => {
    expect(readText(`${RECIPE}\n${line}`).sourceUrl).toBe(sourceUrl)
  })

  test.each(["Ingredients (serves 4)", "Ingredients: for 4 people"])(
    "reads the servings in %j",
    (label) => {
      expect(readText(`Thin Pancakes\n${label}\n${LIST}\n${METHOD}`)).toEqual({
        ...PANCAKES,
        servings: 4,
      })
    },
  )

  test("puts a notes section in the notes, imperatives included", () => {
    expect(readText(`${RECIPE}\nNotes\nFreeze in pairs.`)).toEqual({
      ...PANCAKES,
      notes: "Freeze in pairs.",
    })
  })

  test.each([
    [
      "a letter",
      "Morning Pat,\n\nLovely to see you on Sunday! Sorry it took so long",
      "Don't forget the book club. Bring your glasses!\n\nToodle-pip\nJo\n12 High Street\nTel: 01632 960000",
    ],
    [
      "a reply",
      "On Tue, 3 Mar 2026 at 10:15, Jo <jo@mail.example> wrote:",
      "Must dash, the dog needs a walk\nJ xx",
    ],
    [
      "a video description",
      "Remember to subscribe!\nMy pan: https://shop.example/pan\n\n0:00 Intro\n1:20 Whisk the eggs",
      "MY GEAR\n12 inch skillet\n\n#pancakes #brunch",
    ],
  ])("moves the rest of %s to the notes", (_, opening, closing) => {
    expect(readText(`${opening}\n\n${RECIPE}\n\n${closing}`)).toEqual({
      ...PANCAKES,
      notes: `${opening}\n\n${closing}`,
    })
  })

  test("keeps only the sender and subject of a forwarded e-mail's headers", () => {
    const headers =
      "----- Forwarded message -----\nFrom: Jo\nSubject: Brunch\nDate: 3 March 2026 10:15\nTo: pat@mail.example"
    expect(readText(`${headers}\n\n${RECIPE}`)).toEqual({
      ...PANCAKES,
      notes: "From: Jo\nSubject: Brunch",
    })
  })
})

test.each([
  ["blank text", " \n\n"],
  ["a link", "https://recipes.example/pancakes"],
  ["a title alone", "Thin Pancakes"],
  ["labels alone", "Ingredients\nMethod"],
  [
    "a letter",
    "Dear Pat,\n\nWe had fish twice and the children made a cake.\nTake care. Keep warm.\n\nLove, Jo",
  ],
  ["an agenda", "Agenda\n1. Open the meeting\n2. Add new members\n3 chairs\n2 tables"],
  ["a packing list", "Packing\n2 shirts\n1 bottle shampoo\n1 bag of pegs"],
  [
    "assembly instructions",
    "Shelf\nYou will need\n4 screws\n2 brackets\nSteps\n1. Place the brackets.\n2. Turn the screws.",
  ],
  ["video chapters", "Rome!\n0:00 Intro\n1:00 2 pizzas\n2:30 3 ice creams\n#rome"],
])("finds no recipe in %s", (_, text) => {
  expect(readText(text)).toBeUndefined()
})
