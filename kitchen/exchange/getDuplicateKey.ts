import { type Draft, fitDraftToLimits } from "../recipe/draft"
import { foldText } from "../text/foldText"

/** Equal for recipes whose title and ingredients, once saved, differ only in case, accents or spacing. */
export function getDuplicateKey(recipe: Pick<Draft, "title" | "ingredients">): string {
  const { title, ingredients } = fitDraftToLimits({ ...recipe, steps: [] })
  const lines = [title, ...ingredients].map((line) => line.replace(/\s+/g, " ").trim())
  return foldText(lines.filter(Boolean).join("\n"))
}
