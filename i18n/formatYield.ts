import { formatQuantity } from "@/kitchen/amounts/formatQuantity"
import { scaleYield } from "@/kitchen/amounts/scaleYield"
import type { RecipeFields } from "@/kitchen/recipe/recipe"
import { getScaledServings } from "@/kitchen/recipe/servings"
import { t } from "./index"

export interface YieldLabels {
  /** "6 servings", or "8-10 servings" for an unscaled range. */
  servings?: string
  /** "Makes 2 loaves". */
  makes?: string
}

export function formatYield(
  { baseServings, yieldText }: Pick<RecipeFields, "baseServings" | "yieldText">,
  scaleFactor: number,
): YieldLabels {
  const isServingRange =
    Boolean(baseServings) && /^\d+\s*(?:-|–|to|or)\s*\d+$/.test(yieldText ?? "")
  const labels: YieldLabels = {}
  if (baseServings) {
    const count = getScaledServings(baseServings, scaleFactor)
    labels.servings =
      isServingRange && scaleFactor === 1
        ? t("common.servingCount_other", { amount: yieldText ?? count })
        : t("common.servingCount", { count, amount: formatQuantity(count) })
  }
  if (yieldText && !isServingRange) {
    const scaledYield = scaleYield(yieldText.replace(/^(?:makes|yields?):?\s+/i, ""), scaleFactor)
    labels.makes = t("recipe.scale.makes", { yieldText: scaledYield })
  }
  return labels
}
