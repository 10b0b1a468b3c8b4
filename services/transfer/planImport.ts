import { t } from "@/i18n"
import type { ImportItem } from "@/kitchen/exchange/documentItems"
import { getDuplicateKey } from "@/kitchen/exchange/getDuplicateKey"
import { type RecipeFields, listRawIngredients } from "@/kitchen/recipe/recipe"

/** A row of the Import Preview. */
export interface ImportCandidate extends ImportItem {
  /** The id that the recipe is saved under. It is chosen once, so that a retry adds nothing twice. */
  id: string
  isDuplicate: boolean
}

export function planImport(
  items: readonly ImportItem[],
  library: readonly RecipeFields[],
  createId: () => string,
): ImportCandidate[] {
  const libraryKeys = new Set(
    library.map((recipe) =>
      getDuplicateKey({ title: recipe.title, ingredients: listRawIngredients(recipe) }),
    ),
  )
  return items.map((item) => {
    const draft = { ...item.draft, title: item.draft.title.trim() || t("common.untitled") }
    return { ...item, draft, id: createId(), isDuplicate: libraryKeys.has(getDuplicateKey(draft)) }
  })
}
