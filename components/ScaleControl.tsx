import { useCookingProgress } from "@/hooks/useCookingProgress"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { formatYield } from "@/i18n/formatYield"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { isScaleAllowed, stepScaleFactor } from "@/kitchen/recipe/servings"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { Button } from "./Button"
import { Chip } from "./Chip"
import { Column, Row } from "./Flex"
import { LiveText } from "./LiveText"

const SCALE_PRESETS = [
  { name: "half", factor: 0.5 },
  { name: "original", factor: 1 },
  { name: "double", factor: 2 },
] as const

/** The servings stepper, with Half and Double. A recipe without servings has only those two. */
export function ScaleControl({ recipe }: { recipe: Recipe }): ReactElement {
  const theme = useTheme()
  const { isCompact } = useLayout()
  const { scaleFactor, setScaleFactor } = useCookingProgress(recipe)
  const { servings, makes } = formatYield(recipe, scaleFactor)
  const { baseServings } = recipe

  function renderStepButton(servingCount: number, name: "fewer" | "more"): ReactElement {
    const nextFactor = stepScaleFactor(servingCount, scaleFactor, name === "more" ? 1 : -1)
    return (
      <Button
        label={t(`recipe.scale.${name}`)}
        aria-label={t(`recipe.scale.${name}Label`)}
        disabled={!isScaleAllowed(servingCount, nextFactor)}
        onPress={() => setScaleFactor(nextFactor)}
      />
    )
  }

  function renderLabel(text: string | undefined): ReactElement | undefined {
    if (!text) return undefined
    return (
      <LiveText variant="bodyBold" isCentered style={$label(theme)}>
        {text}
      </LiveText>
    )
  }

  return (
    <Column gap="sm">
      {isCompact && renderLabel(servings)}
      {baseServings ? (
        <Row gap="xs" style={$centered}>
          {renderStepButton(baseServings, "fewer")}
          {!isCompact && renderLabel(servings)}
          {renderStepButton(baseServings, "more")}
        </Row>
      ) : null}
      {renderLabel(makes)}
      <Row wraps gap="xs" role="radiogroup" aria-label={t("recipe.scale.label")} style={$centered}>
        {SCALE_PRESETS.map(({ name, factor }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`recipe.scale.${name}`)}
            isSelected={scaleFactor === factor}
            disabled={!isScaleAllowed(baseServings, factor)}
            onPress={() => setScaleFactor(factor)}
          />
        ))}
      </Row>
    </Column>
  )
}

const $centered: ViewStyle = { justifyContent: "center" }

const $label = defineStyle(({ textScale }) => ({ minWidth: 90 * textScale, paddingHorizontal: 8 }))
