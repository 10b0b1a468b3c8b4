import { Button, type ButtonProps } from "@/components/Button"
import { showToast } from "@/components/Toasts"
import { useAppContext, useAppStore } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useCookingProgress } from "@/hooks/useCookingProgress"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { IngredientLine, Recipe } from "@/kitchen/recipe/recipe"
import { areLinesListed, listShoppingLines } from "@/kitchen/shopping/recipeLines"
import { addShoppingItems } from "@/services/records/shoppingWrites"
import { createShoppingStore } from "@/stores/shoppingStore"
import type { ReactElement } from "react"

interface ShoppingLinesButtonProps extends Pick<ButtonProps, "label" | "variant"> {
  recipe: Recipe
  lines: readonly IngredientLine[]
}

/** Adds `lines` to the shopping list at the chosen size. Once they are on it, opens it. */
export function ShoppingLinesButton(props: ShoppingLinesButtonProps): ReactElement | null {
  const { recipe, lines, label, variant } = props
  const context = useAppContext()
  const navigation = useAppNavigation()
  const { reportWrite } = useNotices()
  const rawLines = listShoppingLines(lines, useCookingProgress(recipe).scaleFactor)
  const isListed = useAppStore(createShoppingStore, ({ items = [] }) =>
    areLinesListed(items, recipe.id, rawLines),
  )
  const [addLines] = useAsyncAction(async () => {
    if (!reportWrite(await addShoppingItems(context, rawLines, recipe))) return
    showToast(t("shopping.added", { count: rawLines.length }))
  })
  if (rawLines.length === 0) return null

  return (
    <Button
      variant={variant}
      icon={isListed ? "checkmark" : "basket-outline"}
      label={isListed ? t("shopping.open") : label}
      onPress={isListed ? () => navigation.navigate("ShoppingList") : addLines}
    />
  )
}
