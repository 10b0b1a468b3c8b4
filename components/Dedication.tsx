import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Drawing } from "./Drawing"
import { Column } from "./Flex"
import { Text } from "./Text"

export function Dedication(): ReactElement {
  return (
    <Column gap="xxs" style={$note(useTheme())}>
      <Drawing name="heart" size={48} />
      <Text variant="script" isCentered>
        {t("dedication.note")}
      </Text>
    </Column>
  )
}

const $note = defineStyle(({ colors, spacing, radii }) => ({
  alignItems: "center",
  padding: spacing.md,
  paddingTop: spacing.sm,
  borderRadius: radii.card,
  backgroundColor: colors.page,
}))
