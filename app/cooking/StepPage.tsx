import { Column } from "@/components/Flex"
import { IngredientText } from "@/components/IngredientText"
import { Panel } from "@/components/Panel"
import { StepText } from "@/components/StepText"
import { Text } from "@/components/Text"
import { useCookingProgress } from "@/hooks/useCookingProgress"
import { t } from "@/i18n"
import { formatYield } from "@/i18n/formatYield"
import { formatQuantity } from "@/kitchen/amounts/formatQuantity"
import type { CookingStep } from "@/kitchen/cooking/listCookingSteps"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { Fragment, type ReactElement } from "react"
import { StepScrollView } from "./StepScrollView"
import { StartTimerButton } from "./timers/StartTimerButton"

interface StepPageProps {
  recipe: Recipe
  step: CookingStep
  stepIndex: number
}

function formatIngredientsHeading(recipe: Recipe, scaleFactor: number): string {
  if (scaleFactor === 1) return t("cooking.stepIngredients")
  const size =
    formatYield(recipe, scaleFactor).servings ??
    t("cooking.scaleFactor", { factor: formatQuantity(scaleFactor) })
  return t("cooking.scaledStepIngredients", { size })
}

export function StepPage({ recipe, step, stepIndex }: StepPageProps): ReactElement {
  const { scaleFactor } = useCookingProgress(recipe)
  return (
    <StepScrollView>
      <Column gap="xxs">
        {step.heading ? (
          <Text variant="heading" color="accent" headingLevel={2}>
            {step.heading}
          </Text>
        ) : null}
        <StepText variant="cook" text={step.text} />
        {scaleFactor !== 1 && (
          <Text variant="small" color="textMuted">
            {t("recipe.scale.stepsNote")}
          </Text>
        )}
      </Column>
      {step.timers.map(({ seconds }) => (
        <StartTimerButton
          key={seconds}
          request={{
            recipeId: recipe.id,
            title: recipe.title,
            stepIndex,
            durationSeconds: seconds,
          }}
        />
      ))}
      {step.ingredients.length > 0 && (
        <Panel gap="xs">
          <Text variant="script" color="accent" headingLevel={2}>
            {formatIngredientsHeading(recipe, scaleFactor)}
          </Text>
          {step.ingredients.map((line) => (
            <Fragment key={line.index}>
              {line.startsSection && (
                <Text variant="small" color="textMuted" headingLevel={3}>
                  {line.heading}
                </Text>
              )}
              <IngredientText raw={line.text} scaleFactor={scaleFactor} />
            </Fragment>
          ))}
        </Panel>
      )}
    </StepScrollView>
  )
}
