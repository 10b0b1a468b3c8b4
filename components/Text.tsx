import { defineStyle, useTheme } from "@/theme"
import type { ColorName } from "@/theme/colors"
import type { TextVariant } from "@/theme/typography"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  /** Marks the text as a heading for screen readers. `Screen` renders the one level 1 heading. */
  headingLevel?: 1 | 2 | 3
}

export function Text(props: TextProps): ReactElement {
  const { variant = "body", color = "text", isCentered, headingLevel, style, ...rest } = props
  const theme = useTheme()
  const headingProps = headingLevel && ({ role: "heading", "aria-level": headingLevel } as const)
  return (
    <NativeText
      // The theme's sizes include the system font scale already.
      allowFontScaling={false}
      {...headingProps}
      {...rest}
      style={[
        isCentered ? $centeredText(theme) : $text(theme),
        theme.type[variant],
        { color: theme.colors[color] },
        style,
      ]}
    />
  )
}

const $text = defineStyle(() => ({ flexShrink: 1, minWidth: 0, maxWidth: "100%" }))

const $centeredText = defineStyle((theme) => ({ ...$text(theme), textAlign: "center" }))
