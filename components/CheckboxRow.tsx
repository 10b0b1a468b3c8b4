import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import { Column } from "./Flex"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"

interface CheckboxRowProps {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  children: ReactNode
}

export function CheckboxRow({ isChecked, onChange, children }: CheckboxRowProps): ReactElement {
  const theme = useTheme()
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={$row(theme)}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        color={isChecked ? "success" : "outline"}
        scale={1.25}
      />
      <Column fills gap="xxxs">
        {children}
      </Column>
    </Touchable>
  )
}

const $row = defineStyle(({ spacing, radii, controlHeight }) => ({
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  minHeight: controlHeight,
  paddingVertical: spacing.xs,
  borderRadius: radii.control,
}))
