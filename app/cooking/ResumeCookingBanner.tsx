import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { type Dish, useDiscardDish, useDishes } from "./useDishes"

function DishRow({ dish: { recipe, stepIndex, stepCount } }: { dish: Dish }): ReactElement {
  const theme = useTheme()
  const navigation = useAppNavigation()
  const discardDish = useDiscardDish()
  const { id, title } = recipe
  return (
    <Row wraps gap="xxs">
      <Touchable onPress={() => navigation.navigate("Cook", { id })} style={$resumeButton(theme)}>
        <Text variant="bodyBold">{t("cooking.dishes.resume", { title })}</Text>
        {stepCount > 0 && (
          <Text variant="small" color="textMuted">
            {t("cooking.dishes.position", { stepNumber: stepIndex + 1, stepCount })}
          </Text>
        )}
      </Touchable>
      <Button
        variant="plain"
        label={t("cooking.dishes.discard")}
        aria-label={t("cooking.dishes.discardLabel", { title })}
        onPress={() => discardDish(recipe)}
      />
    </Row>
  )
}

export function ResumeCookingBanner(): ReactElement | null {
  const theme = useTheme()
  const dishes = useDishes()
  if (dishes.length === 0) return null
  return (
    <Column gap="xs" style={$banner(theme)}>
      {dishes.map((dish) => (
        <DishRow key={dish.recipe.id} dish={dish} />
      ))}
    </Column>
  )
}

const $banner = defineStyle(({ colors, spacing, radii }) => ({
  padding: spacing.xs,
  borderRadius: radii.card,
  backgroundColor: colors.band,
}))

const $resumeButton = defineStyle(({ colors, spacing, radii, controlHeight, textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 190 * textScale,
  justifyContent: "center",
  minHeight: controlHeight,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
}))
