import { Button } from "@/components/Button"
import { Dedication } from "@/components/Dedication"
import { Drawing } from "@/components/Drawing"
import { Column, Row } from "@/components/Flex"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import { StackActions, useNavigation } from "@react-navigation/native"
import { memo } from "react"
import { ScrollView, View } from "react-native"
import { TABS, type TabName } from "./tabs"

interface SidebarProps {
  activeTab: string
  /** Given where the sidebar is shown as a drawer. */
  onClose?: () => void
}

export const Sidebar = memo(function Sidebar({ activeTab, onClose }: SidebarProps) {
  const theme = useTheme()
  const navigation = useNavigation()

  function openTab(screen: TabName): void {
    onClose?.()
    navigation.dispatch(StackActions.popTo("Home", { screen }))
  }

  return (
    <ScrollView role="navigation" contentContainerStyle={$content(theme)}>
      <Row wraps gap="xs">
        <Drawing name="butterdish" size={72} />
        <View style={$brand(theme)}>
          <Text variant="heading">{t("common.appName")}</Text>
          <Text variant="small" color="textMuted">
            {t("common.tagline")}
          </Text>
        </View>
      </Row>
      <Column gap="xxs" style={$entries(theme)}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeTab
          return (
            <Touchable
              key={name}
              aria-current={isActive ? "page" : undefined}
              accessibilityState={{ selected: isActive }}
              onPress={() => openTab(name)}
              style={[$entry(theme), isActive && { backgroundColor: theme.colors.selected }]}
            >
              {theme.textScale <= 1.5 && <Icon name={icon} />}
              <Text variant={isActive ? "bodyBold" : "body"} color={isActive ? "accent" : "text"}>
                {t(`navigation.${name}`)}
              </Text>
            </Touchable>
          )
        })}
      </Column>
      {onClose && <Button icon="close" label={t("common.close")} onPress={onClose} />}
      <Dedication />
    </ScrollView>
  )
})

const $content = defineStyle(({ spacing }) => ({
  flexGrow: 1,
  gap: spacing.md,
  padding: spacing.md,
}))

const $brand = defineStyle(() => ({ maxWidth: "100%" }))

const $entries = defineStyle(() => ({ flexGrow: 1 }))

const $entry = defineStyle(({ spacing, radii, controlHeight }) => ({
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  minHeight: controlHeight,
  paddingHorizontal: spacing.sm,
  borderRadius: radii.control,
}))
