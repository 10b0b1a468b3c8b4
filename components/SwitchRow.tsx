import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Platform, Pressable, Switch } from "react-native"
import { Row } from "./Flex"
import { Text } from "./Text"

interface SwitchRowProps {
  label: string
  help?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { label, help, value, onChange, disabled } = props
  const theme = useTheme()
  const { colors } = theme
  const browserProps = { activeThumbColor: colors.accentPressed, style: { width: 64, height: 34 } }
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={$label(theme)}
      >
        <Text variant="bodyBold">{label}</Text>
        {help ? (
          <Text variant="small" color="textMuted">
            {help}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
        thumbColor="white"
        {...Platform.select({ web: browserProps })}
      />
    </Row>
  )
}

const $label = defineStyle(({ controlHeight }) => ({
  flex: 1,
  justifyContent: "center",
  minHeight: controlHeight,
}))
