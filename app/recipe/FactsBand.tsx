import { Row } from "@/components/Flex"
import { ScaleControl } from "@/components/ScaleControl"
import { Text } from "@/components/Text"
import { formatTimes } from "@/i18n/formatTimes"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"

export function FactsBand({ recipe }: { recipe: Recipe }): ReactElement | null {
  const theme = useTheme()
  const times = formatTimes(recipe)
  const isScalable =
    recipe.ingredients.length > 0 || Boolean(recipe.baseServings || recipe.yieldText)
  if (!isScalable && times.length === 0) return null

  return (
    <Row wraps gap="md" style={$band(theme)}>
      {isScalable && (
        <View style={$half(theme)}>
          <ScaleControl recipe={recipe} />
        </View>
      )}
      {times.length > 0 && (
        <Row wraps gap="md" style={$half(theme)}>
          {times.map(({ label, duration }) => (
            <View key={label} accessible>
              <Text variant="small" color="textMuted" isCentered>
                {label}
              </Text>
              <Text variant="bodyBold" isCentered>
                {duration}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </Row>
  )
}

const $band = defineStyle(({ colors, spacing, radii }) => ({
  justifyContent: "center",
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.md,
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))

const $half = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 360 * textScale,
  justifyContent: "space-evenly",
}))
