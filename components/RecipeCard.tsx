import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { formatDuration } from "@/i18n/formatDuration"
import { type Recipe, getTotalMinutes } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, type ReactNode, memo } from "react"
import { Column, Row } from "./Flex"
import { Icon, type IconName } from "./Icon"
import { RecipeCover } from "./RecipeCover"
import { RecipeLabels } from "./RecipeLabels"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const COVER_SIZE = 108

interface RecipeCardProps {
  recipe: Recipe
  /** Extra text under the title. */
  children?: ReactNode
}

function CardFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="xxs">
      <Icon name={icon} scale={0.75} />
      <Text variant="small" color="textMuted">
        {text}
      </Text>
    </Row>
  )
}

/** Opens the recipe when pressed. */
export const RecipeCard = memo(function RecipeCard({ recipe, children }: RecipeCardProps) {
  const theme = useTheme()
  const navigation = useAppNavigation()
  const { isCompact } = useLayout()
  const totalMinutes = getTotalMinutes(recipe)
  return (
    <Touchable
      onPress={() => navigation.navigate("Recipe", { id: recipe.id })}
      style={[$card(theme), !isCompact && $horizontal(theme)]}
    >
      <RecipeCover recipe={recipe} width={isCompact ? "100%" : COVER_SIZE} height={COVER_SIZE} />
      <Column fills={!isCompact} gap="xxs">
        <Text variant="heading">{recipe.title}</Text>
        {children}
        <Row wraps>
          {totalMinutes ? (
            <CardFact icon="time-outline" text={formatDuration(totalMinutes)} />
          ) : null}
          {recipe.isFavorite && <CardFact icon="heart" text={t("common.favorite")} />}
        </Row>
        <RecipeLabels recipe={recipe} />
      </Column>
    </Touchable>
  )
})

const $card = defineStyle(({ colors, spacing, radii }) => ({
  flexGrow: 1,
  gap: spacing.sm,
  padding: spacing.sm,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.card,
}))

const $horizontal = defineStyle(({ spacing }) => ({ flexDirection: "row", gap: spacing.md }))
