import { useLayout } from "@/hooks/useLayout"
import { defineStyle, useTheme } from "@/theme"
import type { ColorName } from "@/theme/colors"
import type { ReactElement } from "react"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

type ButtonVariant = "primary" | "secondary" | "plain" | "danger"

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; active: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { content: "onAccent", active: "accentPressed", background: "accent", border: "accent" },
  secondary: { content: "text", active: "selected", background: "card", border: "outline" },
  plain: { content: "accent", active: "selected" },
  danger: { content: "danger", active: "dangerSurface", background: "card", border: "danger" },
}

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string
  /** A screen has at most one primary button. */
  variant?: ButtonVariant
  icon?: IconName
  /** Shares the spare width of a wrapping `Row` with its siblings. */
  grows?: boolean
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = "secondary", icon, grows, style, ...rest } = props
  const theme = useTheme()
  const { isCompact } = useLayout()
  const { content, active, background, border } = VARIANT_COLORS[variant]
  const surface = {
    backgroundColor: background && theme.colors[background],
    borderColor: border ? theme.colors[border] : "transparent",
    paddingHorizontal:
      variant === "plain" || isCompact || grows ? theme.spacing.xs : theme.spacing.md,
    flexGrow: grows ? 1 : 0,
  }
  // Danger differs from the accent by its icon, so only that one stays where space is short.
  const showsIcon = icon && (!isCompact || variant === "danger")
  return (
    <Touchable {...rest} activeColor={active} style={[$button(theme), surface, style]}>
      {showsIcon && <Icon name={icon} color={variant === "secondary" ? "accent" : content} />}
      <Text variant="bodyBold" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  )
}

const $button = defineStyle(({ spacing, radii, controlHeight }) => ({
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xs,
  minHeight: controlHeight,
  minWidth: controlHeight,
  maxWidth: "100%",
  paddingVertical: spacing.xs,
  borderRadius: radii.control,
  borderWidth: 1,
}))
