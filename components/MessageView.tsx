import type { DrawingName } from "@/assets/drawings"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import { Drawing } from "./Drawing"
import { Column } from "./Flex"
import { LiveText } from "./LiveText"
import { Text } from "./Text"

interface MessageViewProps {
  drawing: DrawingName
  heading: string
  message?: string
  /** Buttons, stacked at full width. */
  children?: ReactNode
}

/** The layout of every empty, failed and waiting state. */
export function MessageView(props: MessageViewProps): ReactElement {
  const { drawing, heading, message, children } = props
  const theme = useTheme()
  return (
    <Column gap="xs" style={$container(theme)}>
      <Drawing name={drawing} size={200} />
      <LiveText variant="heading" headingLevel={2} isCentered>
        {heading}
      </LiveText>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
      <Column gap="sm" style={$actions(theme)}>
        {children}
      </Column>
    </Column>
  )
}

const $container = defineStyle(({ textScale }) => ({
  alignItems: "center",
  alignSelf: "center",
  width: "100%",
  maxWidth: 440 * textScale,
}))

const $actions = defineStyle(({ spacing }) => ({ alignSelf: "stretch", marginTop: spacing.md }))
