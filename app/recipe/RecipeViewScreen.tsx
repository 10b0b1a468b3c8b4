import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { IngredientChecklist } from "@/components/IngredientChecklist"
import { MissingRecipeScreen } from "@/components/MissingRecipeScreen"
import { Panel } from "@/components/Panel"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { useRecipe } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { type ReactElement, useDeferredValue } from "react"
import type { ViewStyle } from "react-native"
import { NutritionPanel } from "../nutrition/NutritionPanel"
import { ScannedPagesPanel } from "../scan/ScannedPagesPanel"
import { AddToShoppingListButton } from "../shopping/AddToShoppingListButton"
import { EarlierVersionBanner } from "./EarlierVersionBanner"
import { FactsBand } from "./FactsBand"
import { ManagementActions } from "./ManagementActions"
import { RecipeHeader } from "./RecipeHeader"
import { ReviewBanner } from "./ReviewBanner"
import { StepsPanel } from "./StepsPanel"
import { FavoriteToggle } from "./FavoriteToggle"

export function RecipeViewScreen({ route, navigation }: RouteProps<"Recipe">): ReactElement {
  const recipe = useRecipe(route.params.id)
  const { isWide } = useLayout()
  // The foot of the recipe is out of view when it opens, so it is rendered a moment later.
  const showsFoot = useDeferredValue(true, false)
  if (!recipe) return <MissingRecipeScreen />

  const hasIngredients = recipe.ingredients.length > 0
  const cookButton = (recipe.steps.length > 0 || recipe.pages.length > 0) && (
    <Button
      grows
      variant="primary"
      icon="flame-outline"
      label={t("recipe.cook")}
      onPress={() => navigation.navigate("Cook", { id: recipe.id })}
      style={$cookButton}
    />
  )
  const ingredientsPanel = hasIngredients && (
    <Panel heading={t("common.ingredients")} gap="xs">
      <IngredientChecklist recipe={recipe} />
      <AddToShoppingListButton recipe={recipe} />
    </Panel>
  )
  const nutritionPanel = showsFoot && hasIngredients && <NutritionPanel recipe={recipe} />
  const methodPanels = (
    <>
      {recipe.steps.length > 0 && <StepsPanel recipe={recipe} />}
      {recipe.notes !== "" && (
        <Panel heading={t("common.notes")}>
          <Text selectable>{recipe.notes}</Text>
        </Panel>
      )}
      {recipe.pages.length > 0 && <ScannedPagesPanel pages={recipe.pages} />}
    </>
  )

  return (
    <Screen
      width={isWide ? "wide" : "reading"}
      footer={!isWide && cookButton}
      actions={
        <>
          <FavoriteToggle recipe={recipe} />
          {isWide && cookButton}
        </>
      }
    >
      <RecipeHeader recipe={recipe} />
      {recipe.needsReview && <ReviewBanner recipe={recipe} />}
      {recipe.earlierVersions.length > 0 && <EarlierVersionBanner recipe={recipe} />}
      <FactsBand recipe={recipe} />
      {isWide && hasIngredients ? (
        <Row gap="lg" style={$columns}>
          <Column gap="lg" style={$ingredientsColumn}>
            {ingredientsPanel}
            {nutritionPanel}
          </Column>
          <Column gap="lg" style={$methodColumn}>
            {methodPanels}
          </Column>
        </Row>
      ) : (
        <>
          {ingredientsPanel}
          {methodPanels}
          {nutritionPanel}
        </>
      )}
      {showsFoot && <ManagementActions recipe={recipe} />}
    </Screen>
  )
}

const $cookButton: ViewStyle = { minWidth: 180 }

const $columns: ViewStyle = { alignItems: "flex-start" }

const $ingredientsColumn: ViewStyle = { flex: 5 }

const $methodColumn: ViewStyle = { flex: 6 }
