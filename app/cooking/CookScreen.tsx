import { MessageView } from "@/components/MessageView"
import { MissingRecipeScreen } from "@/components/MissingRecipeScreen"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useRecipe } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { listCookingSteps } from "@/kitchen/cooking/listCookingSteps"
import { type Recipe, listRawIngredients } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useMemo, useState } from "react"
import { View } from "react-native"
import { ScannedPagesPanel } from "../scan/ScannedPagesPanel"
import { CookFooter } from "./CookFooter"
import { CookHeader } from "./CookHeader"
import { DishTabs } from "./DishTabs"
import { IngredientsSheet } from "./IngredientsSheet"
import { StepPage } from "./StepPage"
import { StepPager } from "./StepPager"
import { StepScrollView } from "./StepScrollView"
import { CookModeTheme, ToolbarTheme } from "./cookThemes"
import { useCookSession } from "./useCookSession"

function DishView({ recipe }: { recipe: Recipe }): ReactElement {
  const theme = useTheme()
  const { dish, mealRecipes, goToStep, switchDish, finishDish, discardDish } =
    useCookSession(recipe)
  const steps = useMemo(() => listCookingSteps(listRawIngredients(recipe), recipe.steps), [recipe])
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <View style={$screen(theme)}>
      <ToolbarTheme>
        <CookHeader stepText={steps.at(dish.stepIndex)?.text}>
          <DishTabs recipes={mealRecipes} currentRecipe={recipe} onSelect={switchDish} />
        </CookHeader>
      </ToolbarTheme>
      {steps.length > 0 ? (
        <StepPager
          key={recipe.id}
          pageIndex={dish.stepIndex}
          pageCount={steps.length}
          renderPage={(index) => <StepPage recipe={recipe} step={steps[index]} stepIndex={index} />}
          onPageChange={goToStep}
        />
      ) : (
        <StepScrollView key={recipe.id}>
          {recipe.pages.length > 0 ? (
            <ScannedPagesPanel pages={recipe.pages} />
          ) : (
            <MessageView drawing="whisk" heading={t("cooking.noSteps")} />
          )}
        </StepScrollView>
      )}
      <CookFooter
        dish={dish}
        onStepChange={goToStep}
        onFinish={finishDish}
        onOpenIngredients={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <IngredientsSheet
          recipe={recipe}
          onDiscard={discardDish}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  )
}

export function CookScreen({ route }: RouteProps<"Cook">): ReactElement {
  const recipe = useRecipe(route.params.id)
  if (!recipe) return <MissingRecipeScreen />
  return (
    <CookModeTheme>
      <DishView recipe={recipe} />
    </CookModeTheme>
  )
}

const $screen = defineStyle(({ colors }) => ({ flex: 1, backgroundColor: colors.page }))
