import { Row } from "@/components/Flex"
import { ScreenTitle } from "@/components/ScreenTitle"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { t } from "@/i18n"
import { shortenTitle } from "@/kitchen/cooking/shortenTitle"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"

interface DishTabsProps {
  recipes: Recipe[]
  currentRecipe: Recipe
  onSelect: (recipeId: string) => void
}

/** The screen's title, among a button for each other dish of the meal. */
export function DishTabs({ recipes, currentRecipe, onSelect }: DishTabsProps): ReactElement {
  const theme = useTheme()
  if (recipes.length < 2) {
    return <ScreenTitle title={currentRecipe.title} variant="heading" numberOfLines={2} />
  }
  const labelProps = { variant: "small", isCentered: true, numberOfLines: 2 } as const
  return (
    <Row wraps gap="xs" style={$tabs(theme)}>
      {recipes.map(({ id, title }) =>
        id === currentRecipe.id ? (
          <View key={id} style={[$tab(theme), $currentTab(theme)]}>
            <ScreenTitle
              {...labelProps}
              title={shortenTitle(title)}
              color="accent"
              style={$currentLabel(theme)}
            />
          </View>
        ) : (
          <Touchable
            key={id}
            aria-label={t("cooking.dishes.switchTo", { title })}
            onPress={() => onSelect(id)}
            style={$tab(theme)}
          >
            <Text {...labelProps}>{shortenTitle(title)}</Text>
          </Touchable>
        ),
      )}
    </Row>
  )
}

const $tabs = defineStyle(() => ({ alignItems: "stretch" }))

const $tab = defineStyle(({ colors, spacing, radii, controlHeight }) => ({
  flexGrow: 1,
  flexBasis: 88,
  justifyContent: "center",
  minHeight: controlHeight,
  paddingHorizontal: spacing.xxs,
  paddingVertical: spacing.xxxs,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
}))

const $currentTab = defineStyle(({ colors, spacing }) => ({
  paddingHorizontal: spacing.xxxs,
  paddingVertical: 0,
  borderWidth: 3,
  borderColor: colors.accent,
  backgroundColor: colors.selected,
}))

const $currentLabel = defineStyle(({ type }) => ({ fontFamily: type.bodyBold.fontFamily }))
