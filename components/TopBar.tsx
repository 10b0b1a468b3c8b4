import { useAppStore } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { createDrawerStore } from "@/stores/drawerStore"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import { Button } from "./Button"
import { Row } from "./Flex"

export interface TopBarProps {
  /** "menu" opens the drawer, and is left out where the sidebar is in view. */
  leading: "back" | "menu" | "none"
  /** Buttons at the trailing end. */
  actions?: ReactNode
  style: StyleProp<ViewStyle>
}

export function TopBar({ leading, actions, style }: TopBarProps): ReactElement {
  const theme = useTheme()
  const navigation = useAppNavigation()
  const { hasSidebar } = useLayout()
  const setIsDrawerOpen = useAppStore(createDrawerStore, (state) => state.setIsOpen)
  const isBack = leading === "back"
  return (
    <Row wraps gap="xs" style={[style, $bar(theme)]}>
      {(isBack || (leading === "menu" && !hasSidebar)) && (
        <Button
          variant="plain"
          icon={isBack ? "arrow-back" : "menu"}
          label={t(isBack ? "common.back" : "navigation.menu")}
          onPress={() => (isBack ? navigation.goBack() : setIsDrawerOpen(true))}
          style={$leadingButton(theme)}
        />
      )}
      <Row wraps gap="xs" style={$actions(theme)}>
        {actions}
      </Row>
    </Row>
  )
}

const $bar = defineStyle(({ spacing }) => ({ paddingVertical: spacing.xs }))

const $leadingButton = defineStyle(({ spacing }) => ({ marginLeft: -spacing.xs }))

const $actions = defineStyle(() => ({
  justifyContent: "flex-end",
  maxWidth: "100%",
  marginLeft: "auto",
}))
