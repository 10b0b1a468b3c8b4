import { useLayout } from "@/hooks/useLayout"
import { defineStyle, useTheme } from "@/theme"
import type { ColorName } from "@/theme/colors"
import type { ReactElement, ReactNode } from "react"
import { Column, Row } from "./Flex"
import { Icon, type IconName } from "./Icon"
import { LiveText } from "./LiveText"
import { Text } from "./Text"

type Tone = "info" | "warning" | "error"

const TONES: Record<Tone, { icon: IconName; color: ColorName; surface: ColorName }> = {
  info: { icon: "information-circle-outline", color: "text", surface: "band" },
  warning: { icon: "eye-outline", color: "warning", surface: "warningSurface" },
  error: { icon: "alert-circle", color: "danger", surface: "dangerSurface" },
}

interface BannerProps {
  tone?: Tone
  title?: string
  message: string
  /** Buttons. */
  children?: ReactNode
}

export function Banner({ tone = "info", title, message, children }: BannerProps): ReactElement {
  const theme = useTheme()
  const { isCompact } = useLayout()
  const { icon, color, surface } = TONES[tone]
  return (
    <Row wraps style={[$banner(theme), { backgroundColor: theme.colors[surface] }]}>
      <Row style={$content(theme)}>
        {(!isCompact || tone === "error") && <Icon name={icon} color={color} scale={1.1} />}
        <Column fills gap="xxxs">
          {title ? (
            <Text variant="bodyBold" color={color}>
              {title}
            </Text>
          ) : null}
          <LiveText role={tone === "error" ? "alert" : undefined} color={color}>
            {message}
          </LiveText>
        </Column>
      </Row>
      {children ? (
        <Row wraps gap="xs" style={$actions(theme)}>
          {children}
        </Row>
      ) : null}
    </Row>
  )
}

const $banner = defineStyle(({ spacing, radii }) => ({
  padding: spacing.sm,
  borderRadius: radii.control,
}))

const $content = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 280 * textScale,
  alignItems: "flex-start",
}))

const $actions = defineStyle(() => ({ maxWidth: "100%", marginLeft: "auto" }))
