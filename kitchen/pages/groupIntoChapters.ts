import type { Category } from "../recipe/category"
import type { Recipe } from "../recipe/recipe"
import { sortRecipes } from "../search/sortRecipes"

interface Chapter {
  /** Absent where a document has no chapter headings. */
  name?: string
  recipes: readonly Recipe[]
}

/**
 * Puts each recipe, once, in the first of `categories` that holds it, in title order. The rest form
 * a last chapter, which is named `otherName` unless it is the only one.
 */
export function groupIntoChapters(
  recipes: readonly Recipe[],
  categories: readonly Category[],
  otherName: string,
): Chapter[] {
  const otherIndex = categories.length
  const chapterIndexesById = new Map(
    categories.flatMap(({ recordIds }, index) => recordIds.map((id) => [id, index] as const)),
  )
  const names = [...categories.map(({ name }) => name), otherName]
  const chapters = names.map((name) => ({ name, recipes: [] as Recipe[] }))
  for (const recipe of sortRecipes(recipes, "title")) {
    const indexes = recipe.categoryIds.map((id) => chapterIndexesById.get(id) ?? otherIndex)
    chapters[Math.min(otherIndex, ...indexes)].recipes.push(recipe)
  }
  const otherRecipes = chapters[otherIndex].recipes
  if (otherRecipes.length === recipes.length) return [{ recipes: otherRecipes }]
  return chapters.filter((chapter) => chapter.recipes.length > 0)
}
