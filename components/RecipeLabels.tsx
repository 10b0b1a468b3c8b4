import { useCategories } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { selectCategories } from "@/kitchen/recipe/category"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import type { ColorName } from "@/theme/colors"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Row } from "./Flex"
import { Text } from "./Text"

interface LabelProps {
  text: string
  backgroundColor: string
  color?: ColorName
}

/** A small pill that is not pressable. */
function Label({ text, backgroundColor, color }: LabelProps): ReactElement {
  return (
    <View style={[$label(useTheme()), { backgroundColor }]}>
      <Text variant="small" color={color}>
        {text}
      </Text>
    </View>
  )
}

/** The recipe's categories, and its "Check this" and "Sample" marks. */
export function RecipeLabels({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { colors } = useTheme()
  const categories = selectCategories(recipe.categoryIds, useCategories())
  if (categories.length === 0 && !recipe.needsReview && !recipe.isSample) return null
  return (
    <Row wraps gap="xxs">
      {recipe.needsReview && (
        <Label
          text={t("common.checkThis")}
          color="warning"
          backgroundColor={colors.warningSurface}
        />
      )}
      {categories.map(({ id, name, sortOrder }) => (
        <Label
          key={id}
          text={name}
          backgroundColor={colors.chips[sortOrder % colors.chips.length]}
        />
      ))}
      {recipe.isSample && <Label text={t("common.sample")} backgroundColor={colors.band} />}
    </Row>
  )
}

const $label = defineStyle(({ spacing, radii }) => ({
  maxWidth: "100%",
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xxxs,
  borderRadius: radii.card,
}))
