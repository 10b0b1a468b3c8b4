import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { typesetPage } from "@/test/builders/typesetPage"
import { groupIntoBlocks } from "./layout/groupIntoBlocks"
import { readScannedPages } from "./readScannedPages"

const readDrafts = (text, options) => readScannedPages([typesetPage(text, options)])
const readDraft = (text, options) => readDrafts(text, options)[0]

const BOOK_PAGE = `
  212                 PUDDINGS AND PIES

  cover with a cloth and steam for three hours. Turn out
  and serve with custard.

                      Rice Pudding.
      ½ cup rice.                2 eggs.
      4 cups milk.               ⅓ cup sugar.
      1 tablespoon butter.       Nutmeg.
    Simmer the rice in the milk until it is soft. Stir in
  1 Tbsp. Jersey cream with the rest, and bake the mix-
  ture for an hour. Serves 6.

                      Plum Cobbler.
      2 lbs. plums.              1 cup flour.
      ¾ cup sugar.               ¼ cup butter.
    Stew the plums with half of the sugar, then cover with
  the dough and bake.`

describe("a cookbook page", () => {
  it("gives each recipe, without the running head or the tail of the one before", () => {
    expect(readDrafts(BOOK_PAGE).map(({ title }) => title)).toEqual([
      "Rice Pudding",
      "Plum Cobbler",
    ])
  })

  it("reads two columns of ingredients one after the other", () => {
    expect(readDraft(BOOK_PAGE).ingredients).toEqual([
      "½ cup rice",
      "4 cups milk",
      "1 tablespoon butter",
      "2 eggs",
      "⅓ cup sugar",
      "Nutmeg",
    ])
  })

  it("splits a paragraph at sentences, but not at abbreviations or hyphens", () => {
    expect(readDraft(BOOK_PAGE).steps).toEqual([
      "Simmer the rice in the milk until it is soft.",
      "Stir in 1 Tbsp. Jersey cream with the rest, and bake the mixture for an hour.",
    ])
  })

  it("takes the servings from the end of the method", () => {
    expect(readDraft(BOOK_PAGE).servings).toBe(6)
  })

  it.each([-9, 4, 12])("reads the same when tilted by %d degrees", (tiltDegrees) => {
    const omitRegions = ({ ingredientRegions, ...draft }) => draft
    expect(readDrafts(BOOK_PAGE, { tiltDegrees }).map(omitRegions)).toEqual(
      readDrafts(BOOK_PAGE).map(omitRegions),
    )
  })
})

describe("ingredients", () => {
  it.each([
    [
      "amounts in boxes of their own",
      "1½   cups oats\n2    eggs\n     Salt",
      ["1½ cups oats", "2 eggs", "Salt"],
    ],
    [
      "amounts and units in columns",
      "1½   cups   oats\n2    tsp.   honey",
      ["1½ cups oats", "2 tsp. honey"],
    ],
    [
      "amounts to the right",
      "Oats       2 cups\nHoney      1 tbsp",
      ["2 cups Oats", "1 tbsp Honey"],
    ],
    [
      "a wrapped line that starts with a number",
      "2 apples cut in\n  ¾ inch dice\n1 egg",
      ["2 apples cut in ¾ inch dice", "1 egg"],
    ],
    [
      "a wrapped line with no indent",
      "1 cup firmly packed\nbrown sugar\n1 egg",
      ["1 cup firmly packed brown sugar", "1 egg"],
    ],
    [
      "a hyphenated compound",
      "1 egg\n2 cups sifted all-\n  purpose flour",
      ["1 egg", "2 cups sifted all-purpose flour"],
    ],
    [
      "a lower-case line with no amount",
      "2 cups rolled oats\n1 egg\nsalt and pepper",
      ["2 cups rolled oats", "1 egg", "salt and pepper"],
    ],
    [
      "a list printed as running text",
      "You will need: 2 cups oats, 1 egg, 3\ntbsp honey, 1 tsp salt.",
      ["2 cups oats", "1 egg", "3 tbsp honey", "1 tsp salt"],
    ],
    [
      "a wrapped brand name",
      "1 egg\n1 can (14 oz.) Hilltop\n  Condensed Milk",
      ["1 egg", "1 can (14 oz.) Hilltop Condensed Milk"],
    ],
    [
      "a line whose amount comes late",
      "2 cups rolled oats\ngrated zest of 1\norange",
      ["2 cups rolled oats", "grated zest of 1 orange"],
    ],
    [
      "section headings",
      "Base\n1 cup oats\nTopping\n2 apples",
      ["Base:", "1 cup oats", "Topping:", "2 apples"],
    ],
    [
      "a heading over each column",
      "CRUST          FILLING\n1 cup oats     2 apples\n1 egg          1 lemon",
      ["CRUST:", "1 cup oats", "1 egg", "FILLING:", "2 apples", "1 lemon"],
    ],
  ])("reads %s", (_, list, expected) => {
    const draft = readDraft(
      `Oat Bars\n\n${list}\n\nMix everything together and bake for 20 minutes.`,
    )
    expect(draft.ingredients).toEqual(expected)
  })

  it("locates a wrapped line on its own page", () => {
    const pages = [
      typesetPage("Oat Bars\n2 cups oats"),
      typesetPage("1 cup firmly packed\n  sugar"),
    ]
    const [, region] = readScannedPages(pages)[0].ingredientRegions
    expect(region).toEqual({
      pageIndex: 1,
      x: 0.1,
      y: 0.1,
      width: expect.closeTo(0.095, 4),
      height: expect.closeTo(0.022, 4),
    })
  })
})

describe("the title", () => {
  it.each([
    ["a brand and a slogan", "HILLTOP MILLS\nYou'll love them!\nOAT BARS"],
    ["a card's printed label", "Recipe for...  Oat Bars\nFrom the kitchen of Jean"],
    [
      "a headline and a story",
      "Fair Draws Record Crowd\n\nThe tent was full by noon on Saturday, and the\njudges had a long afternoon ahead of them.\n\nOat Bars",
    ],
    ["a contributor's name", "OAT BARS\nJean Hallam"],
    ["a chapter heading", "CAKES AND COOKIES\n\nOat Bars"],
    ["an advertisement", "Bake a Better Cake with Hilltop Flour\n\nOat Bars"],
    ["a page number beside it", "Oat Bars            27"],
    ["a recipe number", "14. Oat Bars"],
  ])("is told from %s", (_, top) => {
    expect(readDraft(`${top}\n\n2 cups oats\n1 egg\nMix and bake.`).title).toBe("Oat Bars")
  })

  it("may take two lines", () => {
    expect(readDraft("Oat Bars with\nToasted Pecans\n\n2 cups oats\n1 egg").title).toBe(
      "Oat Bars with Toasted Pecans",
    )
  })

  it("is empty where the page has none", () => {
    expect(readDraft("2 cups oats\n1 egg\nMix and bake.").title).toBe("")
  })
})

describe("columns", () => {
  it("gives stacked recipes the steps beside them", () => {
    const drafts = readDrafts(`
      Oat Bars
      2 cups oats       Mix the oats with the honey and
      ½ cup honey       bake for 20 minutes.

      Pea Soup
      1 lb peas         Simmer the peas in the stock,
      3 cups stock      then blend.`)
    expect(drafts.map(({ steps }) => steps)).toEqual([
      ["Mix the oats with the honey and bake for 20 minutes."],
      ["Simmer the peas in the stock, then blend."],
    ])
  })

  it("leaves out a packet's nutrition panel", () => {
    const draft = readDraft(`
      Oat Bars                 Nutrition Facts
      2 cups oats              13 servings per container
      ½ cup honey              Total Fat 3g
      Mix and bake.            Sugars 1g`)
    expect(draft).toMatchObject({
      ingredients: ["2 cups oats", "½ cup honey"],
      steps: ["Mix and bake."],
    })
  })

  it("leaves out the edge of the facing page", () => {
    const page = `
      tir well       Oat Bars
      2 cups         2 cups oats
      he milk        ½ cup honey
      and salt       Mix the oats with the honey and bake.`
    expect(readDrafts(page, { leftMargin: 0 })).toMatchObject([
      { ingredients: ["2 cups oats", "½ cup honey"] },
    ])
  })
})

describe("steps", () => {
  it("keeps a narrow column at the very edge of a clipping", () => {
    const page = `
      Old-Fashioned Honey and Oat Bars

      Melt the honey,     2 cups oats
      add the oats        ½ cup honey
      and bake.           1 egg`
    expect(readDraft(page, { leftMargin: 0 }).steps).toEqual([
      "Melt the honey, add the oats and bake.",
    ])
  })

  it("continues a sentence on the next page", () => {
    const pages = ["Oat Bars\n2 cups oats\n1 egg\nMix the oats with the", "egg and bake."]
    expect(readScannedPages(pages.map((text) => typesetPage(text)))[0].steps).toEqual([
      "Mix the oats with the egg and bake.",
    ])
  })

  it("does not take a bare step number for an amount", () => {
    const draft = readDraft("Oat Bars\n2 cups oats\n1 egg\n1 Beat the egg.\n2 Add the oats.")
    expect(draft.steps).toEqual(["Beat the egg.", "Add the oats."])
  })

  it("marks the recipe for review where a step has a misread number", () => {
    expect(readDraft("Oat Bars\n2 cups oats\n1 egg\nBake for 1% hours.").needsReview).toBe(true)
  })
})

it("reads nothing from a page that is not readable", () => {
  expect(readDrafts("Oat Bars\n2 cups oats\n1 egg", { confidence: 0.6 })).toEqual([])
})

describe("any arrangement of boxes", () => {
  const texts = [
    "Oat Bars",
    "2 cups oats",
    "½",
    "1 egg",
    "cup honey",
    "Mix and",
    "bake.",
    "Topping",
    "12",
  ]
  const size = fc.integer({ min: 1, max: 200 })
  const box = fc.record({
    x: fc.nat(600),
    y: fc.nat(300),
    width: size,
    height: fc.integer({ min: 1, max: 40 }),
  })
  const lines = fc.array(fc.record({ text: fc.constantFrom(...texts), box }), {
    maxLength: 30,
    size: "max",
  })

  it("gives one region for each ingredient", () => {
    const property = fc.property(lines, (pageLines) => {
      const page = { width: 800, height: 400, blocks: groupIntoBlocks(pageLines) }
      for (const draft of readScannedPages([page])) {
        expect(draft.ingredientRegions).toHaveLength(draft.ingredients.length)
      }
    })
    fc.assert(property, { seed: 5, numRuns: 150 })
  })

  it("puts every line in exactly one block", () => {
    const property = fc.property(lines, (pageLines) => {
      const groupedLines = groupIntoBlocks(pageLines).flatMap((block) => block.lines)
      expect(groupedLines.map((line) => pageLines.indexOf(line)).sort((a, b) => a - b)).toEqual([
        ...pageLines.keys(),
      ])
    })
    fc.assert(property, { seed: 5, numRuns: 300 })
  })
})
