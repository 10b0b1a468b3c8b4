import { describe, expect, it } from "vitest"
import { readContent, readFirstDraft, readRecipes } from "@/test/builders/exportFiles"

describe("Paprika", () => {
  const readPaprika = (fields: object) => readFirstDraft({ uid: "1", name: "Stew", ...fields })

  it("reads every field", async () => {
    const draft = await readPaprika({
      ingredients: "2 onions\n\nDumplings:\n1 cup [recipe:Suet Mix]",
      directions: "1. Brown the onions. [photo:1]\n\n2. Simmer.",
      description: "For cold days.",
      notes: "Freezes well.",
      servings: "Serves 4",
      prep_time: "20 mins",
      cook_time: "1 hr 30 min",
      total_time: "2 hours",
      categories: ["Mains", "Winter"],
      source: "example.com",
      source_url: "https://www.example.com/stew",
      on_favorites: 1,
    })
    expect(draft).toEqual({
      title: "Stew",
      ingredients: ["2 onions", "Dumplings:", "1 cup Suet Mix"],
      steps: ["Brown the onions.", "Simmer."],
      notes: "For cold days.\n\nFreezes well.",
      servings: 4,
      prepMin: 20,
      cookMin: 90,
      totalMin: 120,
      categoryNames: ["Mains", "Winter"],
      sourceUrl: "https://www.example.com/stew",
      isFavorite: true,
    })
  })

  it.each([
    ["null fields", { ingredients: null, directions: null, categories: null }, { steps: [] }],
    ["a worded time", { prep_time: "overnight" }, { notes: "Prep time: overnight" }],
    ["a book as the source", { source: "Gran's book" }, { notes: "Source: Gran's book" }],
    ["a script as the link", { source_url: "javascript:alert(1)" }, { sourceUrl: undefined }],
    ["markup as text", { directions: "Cook <b>5</b> min." }, { steps: ["Cook <b>5</b> min."] }],
    ["a leading label", { directions: "Preparation\nChop." }, { steps: ["Preparation:", "Chop."] }],
    ["an abbreviation", { ingredients: "MSG\n1 egg" }, { ingredients: ["MSG", "1 egg"] }],
    ["a list in capitals", { ingredients: "SALT\n2 EGGS" }, { ingredients: ["SALT", "2 EGGS"] }],
  ])("reads %s", async (_name, fields, expected) => {
    expect(await readPaprika(fields)).toMatchObject(expected)
  })
})

describe("Mela", () => {
  it("reads every field", async () => {
    const draft = await readFirstDraft({
      title: "Tea Loaf",
      text: "Sticky.",
      ingredients: "# Fruit\n2 cups raisins\n# Batter\n1 egg",
      instructions: "# The night before\nSoak the **raisins**.",
      notes: "Butter it.",
      yield: "Makes 1 loaf",
      prepTime: "15m",
      cookTime: "1h 15m",
      link: "https://example.com/loaf",
      categories: ["Baking"],
      favorite: true,
    })
    expect(draft).toEqual({
      title: "Tea Loaf",
      ingredients: ["Fruit:", "2 cups raisins", "Batter:", "1 egg"],
      steps: ["The night before:", "Soak the raisins."],
      notes: "Sticky.\n\nButter it.",
      yieldText: "1 loaf",
      prepMin: 15,
      cookMin: 75,
      sourceUrl: "https://example.com/loaf",
      categoryNames: ["Baking"],
      isFavorite: true,
    })
  })
})

describe("Crouton", () => {
  it("reads every field, and orders the rows", async () => {
    const draft = await readFirstDraft({
      name: "Porridge",
      serves: 2,
      duration: 5,
      cookingDuration: 10,
      tags: [{ name: "Breakfast" }],
      ingredients: [
        { order: 1, ingredient: { name: "salt" } },
        { order: 0, ingredient: { name: "oats" }, quantity: { amount: 1, quantityType: "CUP" } },
      ],
      steps: [
        { order: 1, step: "Stir.", isSection: false },
        { order: 0, step: "On the hob", isSection: true },
      ],
    })
    expect(draft).toEqual({
      title: "Porridge",
      ingredients: ["1 cup oats", "salt"],
      steps: ["On the hob:", "Stir."],
      servings: 2,
      prepMin: 5,
      cookMin: 10,
      categoryNames: ["Breakfast"],
    })
  })

  it.each([
    [{ amount: 0.3333333432674408, quantityType: "CUP" }, "⅓ cup oats"],
    [{ amount: 1.5, quantityType: "CUP" }, "1½ cups oats"],
    [{ amount: 0.125, quantityType: "TEASPOON" }, "⅛ tsp oats"],
    [{ amount: 1.1, quantityType: "POUND" }, "1.1 lb oats"],
    [{ amount: 22.5, quantityType: "GRAMS" }, "22.5 g oats"],
    [{ amount: 250, quantityType: "MILLS" }, "250 ml oats"],
    [{ amount: 1, secondaryAmount: 2, quantityType: "PINCH" }, "1-2 pinches oats"],
    [{ amount: 3, quantityType: "ITEM" }, "3 oats"],
    [{ amount: 0, quantityType: "ITEM" }, "oats"],
    [{ amount: 1, quantityType: "SECTION" }, "oats:"],
  ])("writes the quantity %o as %s", async (quantity, expected) => {
    const ingredients = [{ ingredient: { name: "oats" }, quantity }]
    expect((await readFirstDraft({ name: "Porridge", ingredients })).ingredients).toEqual([
      expected,
    ])
  })
})

describe("schema.org", () => {
  const recipe = { "@type": "Recipe", name: "Dal", recipeIngredient: ["1 cup lentils"] }

  it.each([
    ["alone", recipe],
    ["in an array", [{ "@type": "Person", name: "Jo" }, recipe]],
    ["in a graph", { "@graph": [recipe] }],
    ["in a wrapper shaped like a bundle", { version: 3, recipes: [recipe] }],
    ["in a code fence", ["```json", JSON.stringify(recipe), "```"].join("\n")],
    ["below a comment", `// Saved on Monday\n${JSON.stringify(recipe)}`],
    ["without a type", { ...recipe, "@type": undefined }],
  ])("finds a recipe %s", async (_name, json) => {
    expect(await readRecipes(json)).toMatchObject({ drafts: [{ title: "Dal" }], skipped: [] })
  })

  it.each([
    [{ recipeCategory: "Mains", keywords: "cheap,vegan" }, ["Mains"]],
    [
      { recipeCategory: "", keywords: "cheap,vegan, quick,best dal ever" },
      ["cheap", "vegan", "quick"],
    ],
  ])("takes the categories of %o", async (fields, expected) => {
    expect((await readFirstDraft({ ...recipe, ...fields })).categoryNames).toEqual(expected)
  })
})

describe("bundles", () => {
  const recipe = { id: "a", title: "Scones", ingredients: [{ raw: "2 cups flour" }], steps: [] }

  it("marks a shared sample as shared", async () => {
    const recipes = [{ ...recipe, sourceType: "sample", isSample: true }]
    expect((await readRecipes({ version: 1, recipes })).items[0].sourceType).toBe("shared")
  })

  it("skips an invalid recipe and keeps the rest", async () => {
    expect(await readRecipes({ version: 1, recipes: [{ title: "Torn" }, recipe] })).toMatchObject({
      drafts: [{ title: "Scones" }],
      skipped: [{ name: "Torn", reason: "damaged" }],
    })
  })

  it("refuses a later version", async () => {
    const result = await readContent({ version: 2, recipes: [recipe] })
    expect(result).toEqual({ kind: "refused", reason: "newer-version" })
  })
})
