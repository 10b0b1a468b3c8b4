import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useAppContext } from "@/hooks/useAppContext"
import { useLayout } from "@/hooks/useLayout"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { patchRecords } from "@/services/records/recordWrites"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"

export function FavoriteToggle({ recipe }: { recipe: Recipe }): ReactElement {
  const theme = useTheme()
  const { records } = useAppContext()
  const { reportWrite } = useNotices()
  const { isCompact } = useLayout()
  const { id, isFavorite } = recipe

  async function toggleFavorite(): Promise<void> {
    reportWrite(await patchRecords(records, "recipe", [id], { isFavorite: !isFavorite }))
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavorite}
      onPress={toggleFavorite}
      style={$toggle(theme)}
    >
      <Icon name={isFavorite ? "heart" : "heart-outline"} />
      <Text variant={isCompact ? "small" : "bodyBold"} color="accent">
        {t("common.favorite")}
      </Text>
    </Touchable>
  )
}

const $toggle = defineStyle(({ spacing, radii, controlHeight }) => ({
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.xs,
  minHeight: controlHeight,
  paddingHorizontal: spacing.xs,
  borderRadius: radii.control,
}))
