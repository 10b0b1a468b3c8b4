import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { IngredientChecklist } from "@/components/IngredientChecklist"
import { Separator } from "@/components/Panel"
import { ScaleControl } from "@/components/ScaleControl"
import { SlidePanel } from "@/components/SlidePanel"
import { Text } from "@/components/Text"
import { useAppContext } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { countExpiredTimers, createTimerStore } from "@/stores/timerStore"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useEffect } from "react"
import { ScrollView, View } from "react-native"
import { ToolbarTheme } from "./cookThemes"

interface IngredientsSheetProps {
  recipe: Recipe
  onDiscard: () => void
  onClose: () => void
}

export function IngredientsSheet({
  recipe,
  onDiscard,
  onClose,
}: IngredientsSheetProps): ReactElement {
  const theme = useTheme()
  const timerStore = useAppContext().getStore(createTimerStore)

  // The sheet would cover the Stop button of a timer that starts to ring.
  useEffect(
    () =>
      timerStore.subscribe((state, previousState) => {
        if (countExpiredTimers(state) > countExpiredTimers(previousState)) onClose()
      }),
    [onClose, timerStore],
  )

  return (
    <SlidePanel edge="bottom" label={t("common.ingredients")} onClose={onClose}>
      <ToolbarTheme>
        <Row style={$header(theme)}>
          <Text variant="heading" headingLevel={2} tabIndex={-1}>
            {t("common.ingredients")}
          </Text>
          <Button icon="chevron-down" label={t("common.close")} onPress={onClose} />
        </Row>
      </ToolbarTheme>
      <Separator />
      <ScrollView contentContainerStyle={$content(theme)}>
        <IngredientChecklist recipe={recipe} />
        <View style={$scaleBand(theme)}>
          <ScaleControl recipe={recipe} />
        </View>
        <Button
          variant="plain"
          label={t("cooking.dishes.discardCurrent")}
          onPress={() => {
            onClose()
            onDiscard()
          }}
        />
      </ScrollView>
    </SlidePanel>
  )
}

const $header = defineStyle(({ spacing }) => ({
  justifyContent: "space-between",
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
}))

const $content = defineStyle(({ spacing }) => ({
  gap: spacing.sm,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
}))

const $scaleBand = defineStyle(({ colors, spacing, radii }) => ({
  padding: spacing.sm,
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))
