import { buildRecipeFields } from "@/kitchen/recipe/buildRecipeFields"
import type { Draft } from "@/kitchen/recipe/draft"
import type { Recipe, RecipeFields } from "@/kitchen/recipe/recipe"

const CREATED_AT = "2027-01-01T12:00:00.000Z"

export function createDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    title: "Lemon Loaf",
    servings: 4,
    ingredients: ["2 cups flour", "3 eggs", "1 lemon"],
    steps: ["Mix everything.", "Bake for 50 minutes."],
    ...overrides,
  }
}

/** `draft` sets the content, with ingredients as text. `overrides` sets stored fields directly. */
export function createRecipeFields(
  draft: Partial<Draft> = {},
  overrides: Partial<RecipeFields> = {},
): RecipeFields {
  const fields = buildRecipeFields(createDraft(draft), { sourceType: "manual" }, CREATED_AT)
  return { ...fields, ...overrides }
}

export function createRecipe(draft: Partial<Draft> = {}, overrides: Partial<Recipe> = {}): Recipe {
  const fields = createRecipeFields(draft)
  const id = fields.title.toLowerCase().replace(/[^a-z0-9]+/g, "-")
  return { ...fields, id, rev: "rev-1", updatedAt: CREATED_AT, earlierVersions: [], ...overrides }
}
