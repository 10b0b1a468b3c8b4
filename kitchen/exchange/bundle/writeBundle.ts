import { type Category, selectCategories } from "../../recipe/category"
import { getSourceHost } from "../../recipe/getSourceHost"
import type { RecipeFields } from "../../recipe/recipe"
import type { ReportProgress } from "../../text/progress"
import type { WriteChunk } from "../../text/writeChunk"
import { BUNDLE_FORMAT, BUNDLE_VERSION } from "./bundleFormat"

export interface ShareSelection {
  recipes: readonly RecipeFields[]
  categories: readonly Category[]
  includesNotes: boolean
  includesPages: boolean
}

interface BundleSource extends ShareSelection {
  createId(): string
  reportProgress: ReportProgress
  /** Resolves to undefined for an image that is not on the device. */
  readImageBase64(imageRef: string): Promise<string | undefined>
}

interface ImageEntry {
  recipeId: string
  imageRef: string
  ocrText?: string
}

/** The allow-list of fields that leave the device. */
function buildSharedRecipe(recipe: RecipeFields, id: string, source: BundleSource): object {
  return {
    id,
    title: recipe.title,
    categoryNames: selectCategories(recipe.categoryIds, source.categories).map(({ name }) => name),
    baseServings: recipe.baseServings,
    yieldText: recipe.yieldText,
    prepMin: recipe.prepMin,
    cookMin: recipe.cookMin,
    totalMin: recipe.totalMin,
    ingredients: recipe.ingredients.map(({ raw, quantity, quantityMax, unit, name, doubtful }) => ({
      raw,
      quantity,
      quantityMax,
      unit,
      name,
      doubtful,
    })),
    steps: recipe.steps,
    notes: source.includesNotes ? recipe.notes : "",
    sourceType: "shared",
    sourceUrl: getSourceHost(recipe.sourceUrl) && recipe.sourceUrl,
    needsReview: recipe.needsReview,
  }
}

/** Writes a bundle as JSON, holding one image in memory at a time. */
export async function writeBundle(source: BundleSource, write: WriteChunk): Promise<void> {
  const images: ImageEntry[] = []
  const pages: ImageEntry[] = []
  let readImageCount = 0

  async function writeImageEntries(entries: readonly ImageEntry[]): Promise<void> {
    let separator = ""
    for (const { recipeId, imageRef, ocrText } of entries) {
      const imageBase64 = await source.readImageBase64(imageRef)
      await source.reportProgress(++readImageCount / (images.length + pages.length))
      if (imageBase64 === undefined) continue
      await write(separator + JSON.stringify({ recipeId, ocrText, imageBase64 }))
      separator = ","
    }
  }

  await write(`{"format":"${BUNDLE_FORMAT}","version":${BUNDLE_VERSION},"recipes":[`)
  for (const [index, recipe] of source.recipes.entries()) {
    const recipeId = source.createId()
    const separator = index > 0 ? "," : ""
    await write(separator + JSON.stringify(buildSharedRecipe(recipe, recipeId, source)))
    if (recipe.imageRef) images.push({ recipeId, imageRef: recipe.imageRef })
    if (source.includesPages) pages.push(...recipe.pages.map((page) => ({ ...page, recipeId })))
  }
  await write('],"images":[')
  await writeImageEntries(images)
  await write('],"pages":[')
  await writeImageEntries(pages)
  await write("]}")
}
