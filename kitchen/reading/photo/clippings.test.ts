import { describe, expect, it } from "vitest"
import { typesetPage } from "@/test/builders/typesetPage"
import { readScannedPages } from "./readScannedPages"

const LIST_AND_METHOD = "2 cups oats\n1 egg\n1 cup milk\n1 tsp salt\nMix and bake."

const readDrafts = (text) => readScannedPages([typesetPage(text)])
const readDraft = (text) => readDrafts(text)[0]

/** Reads a recipe under `headings`, each a text and its type size relative to the list's. */
function readUnderHeadings(headings) {
  const rows = [...headings, ...LIST_AND_METHOD.split("\n").map((text) => [text, 1])]
  let y = 100
  const blocks = rows.map(([text, size]) => {
    const box = { x: 100, y, width: 10 * size * text.length, height: 20 * size }
    y += size > 1 ? 32 * size : 24
    return { box, lines: [{ text, box, confidence: 0.98 }] }
  })
  return readScannedPages([{ width: 2000, height: 2000, blocks }]).at(-1)
}

describe("the title of a clipping", () => {
  it.each([
    ["a product's name", "YELLOW CORN MEAL"],
    ["a feature's name", "Teatime Treats"],
    ["a category", "BUDGET CASSEROLES"],
    ["a headline", "Oat Cake Is a Winner"],
  ])("is the heading nearest the list, under %s in larger type", (_, banner) => {
    expect(
      readUnderHeadings([
        [banner, 2.5],
        ["SINGING HINNIES", 1.2],
      ]).title,
    ).toBe("Singing Hinnies")
  })

  it.each([
    ["in lower case", "toad in the hole"],
    ["that starts with a verb", "Roast pears with oats"],
  ])("may be large type %s", (_, title) => {
    expect(readUnderHeadings([[title, 1.4]]).title).toBe(title)
  })

  it("is not joined to the smaller line above it", () => {
    const headings = [
      ["Make ahead and freeze for a month", 1],
      ["Oat Bars", 1.8],
    ]
    expect(readUnderHeadings(headings).title).toBe("Oat Bars")
  })

  it.each([
    ["a wrapped credit", "Hinnies\nSubmitted by Jean Bacon,\nSugar Grove"],
    ["a name and home town", "Hinnies\n\nJean Hallam, Rice Lake, WI"],
    ["a contributor on its row", "Hinnies               Olive Berry"],
    ["a yield on its row", "Hinnies  Serves: 12"],
  ])("is told from %s", (_, top) => {
    expect(readDraft(`${top}\n\n${LIST_AND_METHOD}`).title).toBe("Hinnies")
  })

  it.each([
    ["Hilltop? Oat Bars", "Hilltop® Oat Bars"],
    ["Hilltop@ Oat Bars", "Hilltop® Oat Bars"],
    ["Oat Bars Il.", "Oat Bars II"],
  ])("repairs %s", (title, expected) => {
    expect(readDraft(`${title}\n\n${LIST_AND_METHOD}`).title).toBe(expected)
  })
})

describe("a strip of details", () => {
  it.each([
    ["labels over their values", "Serves      Prep time\n4           15 mins"],
    ["badges at its end", "SERVES 4 PREP 15 mins EASY V"],
  ])("may have %s", (_, strip) => {
    const draft = readDraft(`Oat Bars\n\n${strip}\n\n${LIST_AND_METHOD}`)
    expect(draft).toMatchObject({ servings: 4, prepMin: 15 })
  })
})

describe("a line recognised across a gutter", () => {
  it("is split between a story and a list", () => {
    const draft = readDraft(`
      The fair opened on a wet 2 cups oats
      morning, but the judges  1 cup milk
      were not put off by the  1 egg
      weather or by the crowd  Mix and bake.`)
    expect(draft.ingredients).toEqual(["2 cups oats", "1 cup milk", "1 egg"])
  })

  it("is split at the full stop between two ingredients", () => {
    const draft = readDraft("Oat Bars.\n2 cups oats. Few grains salt.\n1 egg.\nMix and bake.")
    expect(draft.ingredients).toContain("Few grains salt")
  })

  it("is split from the value of a nutrition panel", () => {
    const draft = readDraft(`
      Nutrition Facts            Oat Bars
      Calories 150               2 cups oats
      Total Fat 3g            4% 2 eggs
      Sodium 210mg               1 cup milk
      Protein 5g                 Mix and bake.`)
    expect(draft.ingredients).toEqual(["2 cups oats", "2 eggs", "1 cup milk"])
  })

  it("is split before a whole number, and flagged", () => {
    const draft = readDraft(`
      Oat Bars
      2 cups oats      1 cup milk
      2 tsp honey      1 egg
      1 cup hazelnuts 1 1/2 tsp salt

      Mix everything well and bake.`)
    expect(draft.doubtful.map((index) => draft.ingredients[index])).toContain("1 1/2 tsp salt")
  })

  it("is left whole where it is a step under both columns", () => {
    const draft = readDraft(`
      Oat Bars
      2 cups oats    1 cup milk
      2 tsp honey    1 egg
      Mix well with 1 cup water and bake.`)
    expect(draft.steps).toEqual(["Mix well with 1 cup water and bake."])
  })
})

it("keeps two-column lists apart where the step between them is short", () => {
  const drafts = readDrafts(`
    OAT BARS
    2 cups oats          1 egg
    1 cup milk           1 tsp salt
    Mix and bake.

    PEA SOUP
    1 lb peas            1 onion
    3 cups stock         1 carrot
    Simmer well.`)
  expect(drafts.map(({ ingredients }) => ingredients)).toEqual([
    ["2 cups oats", "1 cup milk", "1 egg", "1 tsp salt"],
    ["1 lb peas", "3 cups stock", "1 onion", "1 carrot"],
  ])
})

it("keeps an amount that stands beside a nutrition panel", () => {
  const draft = readDraft(`
    Nutrition Facts      Oat Bars
    Total Fat 3g         12 dates
    Sodium 210mg         250 g oats
    Protein 5g           Mix and bake.`)
  expect(draft.ingredients).toEqual(["12 dates", "250 g oats"])
})

it("keeps a one-sentence recipe that follows another", () => {
  const drafts = readDrafts(
    `Oat Bars.\n${LIST_AND_METHOD}\n\nPlum Sauce.\nAdd plums to Hard Sauce.`,
  )
  expect(drafts[1]).toMatchObject({ title: "Plum Sauce", steps: ["Add plums to Hard Sauce."] })
})

it("reads a yield that has no label", () => {
  expect(readDraft(`Oat Bars\n${LIST_AND_METHOD}\n\nAbout 16 bars.`).yieldText).toBe(
    "about 16 bars",
  )
})

it("starts the list after an introduction that fills its last line", () => {
  const draft = readDraft(
    `Oat Bars\nThese keep for a week in a tin.\n2 cans (4 oz. each) chopped nuts\n${LIST_AND_METHOD}`,
  )
  expect(draft.ingredients[0]).toBe("2 cans (4 oz. each) chopped nuts")
})

it("reads a list that starts with foods that have no amount", () => {
  const draft = readDraft(`Hinnies.\nSalt.\nPepper.\n${LIST_AND_METHOD}`)
  expect([draft.title, ...draft.ingredients.slice(0, 2)]).toEqual(["Hinnies", "Salt", "Pepper"])
})

it.each([
  [
    "numbers before capitals",
    "1 BEAT the egg.\n2 ADD the oats.",
    ["BEAT the egg.", "ADD the oats."],
  ],
  [
    "numbers within a paragraph",
    "1 Beat the egg. 2 Add the oats.",
    ["Beat the egg.", "Add the oats."],
  ],
  ["a label and a dash", "METHOD.—Beat the egg.", ["Beat the egg."]],
])("reads steps with %s", (_, method, expected) => {
  expect(readDraft(`Oat Bars\n2 cups oats\n1 egg\n\n${method}`).steps).toEqual(expected)
})

it("keeps nutrition figures out of the ingredients", () => {
  const draft = readDraft(
    `Oat Bars\n${LIST_AND_METHOD}\n\n1 cup: 245 cal., 12g fat, 31mg\nchol., 790mg sod., 20g carb.`,
  )
  expect(draft.ingredients).toHaveLength(4)
})

it("does not flag the items of a bulleted list in running text", () => {
  const draft = readDraft("Oat Bars\n\n2 cups oats . 1 egg .1 cup milk\n\nMix and bake.")
  expect(draft).toMatchObject({ ingredients: ["2 cups oats", "1 egg", "1 cup milk"], doubtful: [] })
})
