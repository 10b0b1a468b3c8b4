import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  label: string
  icon?: IconName
  /** Give it with the role "checkbox" or "radio". */
  isSelected?: boolean
}

export function Chip({ label, icon, isSelected, ...rest }: ChipProps): ReactElement {
  const theme = useTheme()
  const iconName = icon ?? (isSelected && rest.role === "checkbox" ? "checkmark" : undefined)
  return (
    <Touchable
      {...rest}
      aria-checked={isSelected}
      style={[$chip(theme), isSelected && $selected(theme)]}
    >
      {iconName && <Icon name={iconName} scale={0.85} />}
      <Text variant={isSelected ? "bodyBold" : "body"} color={isSelected ? "accent" : "text"}>
        {label}
      </Text>
    </Touchable>
  )
}

const $chip = defineStyle(({ colors, spacing, controlHeight }) => ({
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xxs,
  minHeight: controlHeight,
  minWidth: controlHeight,
  maxWidth: "100%",
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xxs,
  borderRadius: controlHeight / 2,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
}))

const $selected = defineStyle(({ colors, spacing }) => ({
  paddingHorizontal: spacing.md - 2,
  borderWidth: 3,
  borderColor: colors.accent,
  backgroundColor: colors.selected,
}))
