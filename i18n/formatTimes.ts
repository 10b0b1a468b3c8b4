import { type RecipeFields, getTotalMinutes } from "@/kitchen/recipe/recipe"
import { t } from "."
import { formatDuration } from "./formatDuration"

/** The times that a recipe states. The total is left out where it only repeats another time. */
export function formatTimes(recipe: RecipeFields): { label: string; duration: string }[] {
  const { prepMin = 0, cookMin = 0 } = recipe
  const totalMin = getTotalMinutes(recipe) ?? 0
  return [
    { label: t("recipe.prepTime"), minutes: prepMin },
    { label: t("recipe.cookTime"), minutes: cookMin },
    { label: t("recipe.totalTime"), minutes: totalMin > Math.max(prepMin, cookMin) ? totalMin : 0 },
  ]
    .filter(({ minutes }) => minutes > 0)
    .map(({ label, minutes }) => ({ label, duration: formatDuration(minutes) }))
}
