import { type ColumnWidth, useColumnStyle } from "@/hooks/useColumnStyle"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode, Ref } from "react"
import { type ScrollView, View } from "react-native"
import { Row } from "./Flex"
import { FormScrollView, KeyboardFooter } from "./KeyboardViews"
import { ScreenTitle } from "./ScreenTitle"
import { TopBar, type TopBarProps } from "./TopBar"

interface ScreenProps {
  /** Leave it out only where `children` renders a `ScreenTitle` itself. */
  title?: string
  leading?: TopBarProps["leading"]
  actions?: ReactNode
  /** Buttons that stay in reach at the foot of the screen, above the keyboard. */
  footer?: ReactNode
  width?: ColumnWidth
  /** False where `children` is a virtualised list, which applies `useColumnStyle` itself. */
  scrolls?: boolean
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, leading = "back", actions, footer, width = "reading", scrolls = true } = props
  const { scrollRef, children } = props
  const theme = useTheme()
  const columnStyle = useColumnStyle(width)
  return (
    <View style={$screen(theme)}>
      <TopBar leading={leading} actions={actions} style={columnStyle} />
      {scrolls ? (
        <FormScrollView ref={scrollRef} contentContainerStyle={[columnStyle, $content(theme)]}>
          {title ? <ScreenTitle title={title} /> : null}
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      {footer ? (
        <KeyboardFooter style={[columnStyle, $footer(theme)]}>
          <Row wraps>{footer}</Row>
        </KeyboardFooter>
      ) : null}
    </View>
  )
}

const $screen = defineStyle(({ colors }) => ({ flex: 1, backgroundColor: colors.page }))

const $content = defineStyle(({ spacing }) => ({
  gap: spacing.lg,
  paddingTop: spacing.xxs,
  paddingBottom: spacing.xxl,
}))

const $footer = defineStyle(({ colors, spacing }) => ({
  paddingVertical: spacing.sm,
  borderTopWidth: 1,
  borderTopColor: colors.hairline,
  backgroundColor: colors.page,
}))
