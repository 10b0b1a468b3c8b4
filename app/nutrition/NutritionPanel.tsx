import { Column } from "@/components/Flex"
import { Panel } from "@/components/Panel"
import { Text } from "@/components/Text"
import { useFoodLogic } from "@/hooks/useFoodLogic"
import { t } from "@/i18n"
import { type Recipe, listRawIngredients } from "@/kitchen/recipe/recipe"
import { type ReactElement, useMemo } from "react"
import { NutrientBand } from "./NutrientBand"

/** Derived from the recipe as written, so the servings stepper does not change it. */
export function NutritionPanel({ recipe }: { recipe: Recipe }): ReactElement | null {
  const foodLogic = useFoodLogic()
  const nutrition = useMemo(
    () => foodLogic?.estimateNutrition(listRawIngredients(recipe), recipe.baseServings ?? 1),
    [foodLogic, recipe],
  )
  if (!foodLogic) return null

  if (!nutrition) {
    return (
      <Panel heading={t("nutrition.heading")}>
        <Text color="textMuted">{t("nutrition.insufficient")}</Text>
      </Panel>
    )
  }
  return (
    <Panel heading={t("nutrition.heading")} gap="sm">
      <Text variant="bodyBold">
        {t(recipe.baseServings ? "nutrition.perServing" : "nutrition.wholeRecipe")}
      </Text>
      <NutrientBand nutrition={nutrition} />
      {nutrition.computedFrom === "partial" && (
        <Column gap="xxs">
          <Text variant="bodyBold">{t("nutrition.partial")}</Text>
          {nutrition.unmatchedLines.map((line, index) => (
            <Text key={index}>{`• ${line}`}</Text>
          ))}
        </Column>
      )}
      <Text variant="small" color="textMuted">
        {t("nutrition.credit")}
      </Text>
    </Panel>
  )
}
