import type { Draft } from "@/kitchen/recipe/draft"
import { createDraft, createRecipeFields } from "@/test/builders/recipe"
import { describe, expect, it } from "vitest"
import { planImport } from "./planImport"

const OVERLONG_DRAFT = { title: "Loaf ".repeat(40), ingredients: Array(120).fill("1 egg") }

describe("planImport", () => {
  it.each<[string, Partial<Draft>, Partial<Draft>, boolean]>([
    ["other steps", {}, { steps: ["Stir."] }, true],
    ["other case and spacing", {}, { title: " LEMON  loaf" }, true],
    ["no title", { title: "Untitled recipe" }, { title: "" }, true],
    ["content that saving shortens", OVERLONG_DRAFT, OVERLONG_DRAFT, true],
    ["another title", {}, { title: "Lime Loaf" }, false],
    ["another amount", { ingredients: ["½ cup milk"] }, { ingredients: ["¼ cup milk"] }, false],
  ])("judges whether a recipe with %s is a duplicate", (_name, stored, incoming, expected) => {
    const item = {
      draft: createDraft(incoming),
      sourceType: "shared" as const,
      pages: [],
      missingImageCount: 0,
    }
    const [candidate] = planImport([item], [createRecipeFields(stored)], () => "id")
    expect(candidate.isDuplicate).toBe(expected)
  })
})
