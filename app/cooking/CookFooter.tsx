import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { ToolbarTheme } from "./cookThemes"
import { $cookColumn, useHasSingleRowBars } from "./cookLayout"
import type { Dish } from "./useDishes"

interface CookFooterProps {
  dish: Dish
  onStepChange: (stepIndex: number) => void
  onFinish: () => void
  onOpenIngredients: () => void
}

export function CookFooter(props: CookFooterProps): ReactElement {
  const { dish, onStepChange, onFinish, onOpenIngredients } = props
  const { recipe, stepIndex, stepCount } = dish
  const theme = useTheme()
  const isSingleRow = useHasSingleRowBars()
  const stepNumber = stepIndex + 1
  const isLastStep = stepNumber >= stepCount

  const hasIngredients = recipe.ingredients.length > 0
  const statusRow = (stepCount > 0 || hasIngredients) && (
    <ToolbarTheme>
      <Row style={$statusRow}>
        {stepCount > 0 && (
          <LiveText variant="heading">{t("cooking.position", { stepNumber, stepCount })}</LiveText>
        )}
        {hasIngredients && (
          <Button
            variant="plain"
            icon="chevron-up"
            label={t("common.ingredients")}
            onPress={onOpenIngredients}
            style={$ingredientsButton(theme)}
          />
        )}
      </Row>
    </ToolbarTheme>
  )

  return (
    <View style={$footer(theme)}>
      <Row gap="xxxs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[$segment(theme), index <= stepIndex && $reachedSegment(theme)]}
          />
        ))}
      </Row>
      <Column gap="xxxs" style={$cookColumn(theme)}>
        {!isSingleRow && statusRow}
        <Row
          gap={isSingleRow ? "lg" : "sm"}
          style={(isSingleRow || stepCount === 0) && $spacedRow(theme)}
        >
          {stepCount > 1 && (
            <Button
              grows
              icon="arrow-back"
              label={t("common.back")}
              disabled={stepIndex === 0}
              onPress={() => onStepChange(stepIndex - 1)}
              style={$stepButton}
            />
          )}
          {isSingleRow && statusRow}
          <Button
            grows
            variant="primary"
            icon={isLastStep ? "checkmark" : "arrow-forward"}
            label={t(isLastStep ? "cooking.finish" : "cooking.next")}
            onPress={isLastStep ? onFinish : () => onStepChange(stepIndex + 1)}
            style={$stepButton}
          />
        </Row>
      </Column>
    </View>
  )
}

const $footer = defineStyle(({ colors, spacing }) => ({
  paddingBottom: spacing.sm,
  backgroundColor: colors.page,
}))

const $segment = defineStyle(({ colors }) => ({
  flex: 1,
  height: 4,
  backgroundColor: colors.hairline,
}))

const $reachedSegment = defineStyle(({ colors }) => ({ backgroundColor: colors.accent }))

const $statusRow: ViewStyle = { justifyContent: "space-between" }

const $ingredientsButton = defineStyle(({ spacing }) => ({ marginRight: -spacing.xs }))

const $spacedRow = defineStyle(({ spacing }) => ({ paddingTop: spacing.sm }))

const $stepButton: ViewStyle = { flexBasis: 0, minHeight: 80 }
