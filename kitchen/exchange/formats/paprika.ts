import { type ImageLocation, type ParsedRecipe, attachImages } from "../parsedRecipe"
import { buildDraft } from "./buildDraft"
import {
  type JsonObject,
  readEmbeddedImages,
  readObjects,
  readString,
  readStrings,
} from "./jsonFields"

/** Paprika writes a link to a recipe as "[recipe:Name]" and an inline photo as "[photo:1]". */
function readLinkedText(value: unknown): string[] {
  return readStrings(value).map((text) =>
    text.replace(/\[recipe:([^[\]]*)\]/g, "$1").replace(/\[photo:[^[\]]*\]/g, ""),
  )
}

/** `photo_data` is a thumbnail where `photo_large` names its original in `photos`. */
function listImages(recipe: JsonObject): ImageLocation[] {
  const photos = readObjects(recipe.photos).filter((photo) => photo.data)
  const mainPhoto = photos.find(({ filename }) => filename && filename === recipe.photo_large)
  const otherPhotos = photos.filter((photo) => photo !== mainPhoto)
  return readEmbeddedImages([
    mainPhoto?.data ?? recipe.photo_data,
    ...otherPhotos.map((photo) => photo.data),
  ])
}

export function readPaprikaRecipe(recipe: JsonObject): ParsedRecipe | undefined {
  const hasPaprikaField = ["directions", "uid", "photo_data"].some((field) => field in recipe)
  if (!("name" in recipe) || !hasPaprikaField) return undefined
  // Lists of objects belong to another app's format, and would be read as empty.
  if ([recipe.ingredients, recipe.directions].flatMap(readObjects).length > 0) return undefined
  const draft = buildDraft({
    title: readString(recipe.name),
    ingredients: readLinkedText(recipe.ingredients),
    steps: readLinkedText(recipe.directions),
    notes: readLinkedText([recipe.description, recipe.notes]),
    sources: readStrings([recipe.source_url, recipe.source]),
    yields: readStrings(recipe.servings),
    prepTime: readString(recipe.prep_time),
    cookTime: readString(recipe.cook_time),
    totalTime: readString(recipe.total_time),
    categoryNames: readStrings(recipe.categories),
    isFavorite: recipe.on_favorites === true || readString(recipe.on_favorites) === "1",
  })
  return attachImages(draft, listImages(recipe))
}
