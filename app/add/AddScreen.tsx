import { Column, Row } from "@/components/Flex"
import { Icon } from "@/components/Icon"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"
import { UnfinishedEditBanners } from "../editor/UnfinishedEditBanners"
import { ResumeScanBanner } from "../scan/ResumeScanBanner"
import { OpenFileRow } from "../transfer/OpenFileRow"
import { useAddChoices } from "./useAddChoices"
import { Panel } from "@/components/Panel"

export function AddScreen(): ReactElement {
  const theme = useTheme()
  const choices = useAddChoices()
  return (
    <Screen title={t("add.title")} leading="menu">
      <UnfinishedEditBanners />
      <ResumeScanBanner />
      <Row wraps gap="md" style={$grid(theme)}>
        {choices.map(({ label, help, icon, onSelect }) => (
          <Touchable key={label} onPress={onSelect} style={$tile(theme)}>
            <View style={$disc(theme)}>
              <Icon name={icon} scale={1.35} />
            </View>
            <Column gap="xxxs" style={$words(theme)}>
              <Text variant="bodyBold" isCentered>
                {label}
              </Text>
              <Text variant="small" color="textMuted" isCentered>
                {help}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Row>
      <Panel>
        <OpenFileRow />
      </Panel>
    </Screen>
  )
}

const $grid = defineStyle(() => ({ alignItems: "stretch" }))

const $tile = defineStyle(({ colors, spacing, radii, textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 162 * textScale,
  alignItems: "center",
  gap: spacing.xs,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.md,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.card,
}))

const $disc = defineStyle(({ colors, radii, iconSize }) => ({
  alignItems: "center",
  justifyContent: "center",
  width: iconSize * 2.5,
  height: iconSize * 2.5,
  borderRadius: radii.pill,
  backgroundColor: colors.page,
}))

const $words = defineStyle(() => ({ alignSelf: "stretch" }))
