import type { DrawingName } from "@/assets/drawings"
import { Drawing } from "@/components/Drawing"
import { Column } from "@/components/Flex"
import { Text } from "@/components/Text"
import { useServices } from "@/hooks/useAppContext"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

interface CaptureIntroProps {
  drawing: DrawingName
  message: string
  /** Buttons, stacked at full width. */
  children: ReactNode
}

export function CaptureIntro({ drawing, message, children }: CaptureIntroProps): ReactElement {
  const theme = useTheme()
  const { hasSidebar, isCompact } = useLayout()
  const acceptsDrops = Boolean(useServices().subscribeToDroppedScans) && hasSidebar
  return (
    <Column gap="lg" style={$container(theme)}>
      {!isCompact && (
        <View style={$disc(theme)}>
          <Drawing name={drawing} size={150} />
        </View>
      )}
      <Text isCentered>{message}</Text>
      <Column gap="sm">{children}</Column>
      <Text variant="small" color="textMuted" isCentered>
        {acceptsDrops && `${t("scan.sources.dropHint")} `}
        {t("scan.sources.privacy")}
      </Text>
    </Column>
  )
}

const $container = defineStyle(({ textScale }) => ({
  alignSelf: "center",
  width: "100%",
  maxWidth: 440 * textScale,
}))

const $disc = defineStyle(({ colors, spacing, radii }) => ({
  alignSelf: "center",
  padding: spacing.lg,
  borderRadius: radii.pill,
  backgroundColor: colors.band,
}))
