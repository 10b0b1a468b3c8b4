import { Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { Nutrition } from "@/kitchen/nutrition/estimateNutrition"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"

function NutrientFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={$figure(useTheme())}>
      <Text variant="small" color="textMuted" isCentered>
        {label}
      </Text>
      <Text variant="bodyBold" isCentered>
        {value}
      </Text>
    </View>
  )
}

/** The figures are in two pairs, so that they wrap as two rows of two and never as three and one. */
export function NutrientBand({ nutrition }: { nutrition: Nutrition }): ReactElement {
  const theme = useTheme()
  const { kcalPerServing, proteinG, carbsG, fatG } = nutrition
  const formatGrams = (grams: number): string => t("nutrition.grams", { grams })
  return (
    <Row wraps gap="xs" style={$band(theme)}>
      <Row wraps gap="xs" style={$pair(theme)}>
        <NutrientFigure label={t("nutrition.calories")} value={String(kcalPerServing)} />
        <NutrientFigure label={t("nutrition.protein")} value={formatGrams(proteinG)} />
      </Row>
      <Row wraps gap="xs" style={$pair(theme)}>
        <NutrientFigure label={t("nutrition.carbs")} value={formatGrams(carbsG)} />
        <NutrientFigure label={t("nutrition.fat")} value={formatGrams(fatG)} />
      </Row>
    </Row>
  )
}

const $band = defineStyle(({ colors, spacing, radii }) => ({
  padding: spacing.sm,
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))

const $pair = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 140 * textScale,
}))

const $figure = defineStyle(({ textScale }) => ({ flexGrow: 1, flexBasis: 66 * textScale }))
