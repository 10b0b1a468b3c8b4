import { isOptional, isString } from "../../records/guards"
import { type ParsedRecipe, attachImages } from "../parsedRecipe"
import { buildDraft } from "./buildDraft"
import { type JsonObject, readEmbeddedImages, readString, readStrings } from "./jsonFields"

function isMelaRecipe(recipe: JsonObject): boolean {
  const lists = [recipe.ingredients, recipe.instructions]
  return (
    "title" in recipe &&
    ("instructions" in recipe ||
      "wantToCook" in recipe ||
      ("id" in recipe && isString(lists[0]))) &&
    lists.every((list) => isOptional(list ?? undefined, isString))
  )
}

export function readMelaRecipe(recipe: JsonObject): ParsedRecipe | undefined {
  if (!isMelaRecipe(recipe)) return undefined
  const draft = buildDraft({
    title: readString(recipe.title),
    ingredients: readStrings(recipe.ingredients),
    steps: readStrings(recipe.instructions),
    notes: readStrings([recipe.text, recipe.notes]),
    sources: readStrings(recipe.link),
    yields: readStrings(recipe.yield),
    prepTime: readString(recipe.prepTime),
    cookTime: readString(recipe.cookTime),
    totalTime: readString(recipe.totalTime),
    categoryNames: readStrings(recipe.categories),
    isFavorite: recipe.favorite === true,
  })
  return attachImages(draft, readEmbeddedImages(recipe.images))
}
