import { Column } from "@/components/Flex"
import { RecipeCard } from "@/components/RecipeCard"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import { listDistinctNames } from "@/kitchen/pantry/pantryItems"
import type { PantryMatch } from "@/kitchen/pantry/rankRecipes"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { ShoppingLinesButton } from "../shopping/ShoppingLinesButton"

export function PantryMatchCard({ match }: { match: PantryMatch }): ReactElement {
  const { recipe, availableCount, totalCount, missingLines } = match
  const isComplete = missingLines.length === 0
  const names = listDistinctNames(missingLines.map((line) => line.name)).join(", ")
  return (
    <Column gap="xxs" style={$container}>
      <RecipeCard recipe={recipe}>
        <Text variant="bodyBold" color={isComplete ? "success" : "accent"}>
          {t("pantry.availability", { availableCount, totalCount })}
        </Text>
        <Text>{isComplete ? t("pantry.nothingMissing") : t("pantry.missing", { names })}</Text>
      </RecipeCard>
      <ShoppingLinesButton
        variant="plain"
        label={t("pantry.addMissing")}
        recipe={recipe}
        lines={missingLines}
      />
    </Column>
  )
}

const $container: ViewStyle = { flexGrow: 1 }
