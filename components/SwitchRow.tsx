import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Platform, Pressable, Switch, View, type ViewStyle } from "react-native"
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
  const browserProps = { activeThumbColor: "white", style: { width: 64, height: 34 } }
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
      <View style={$control}>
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
        <Text aria-hidden variant="small" color={value ? "accent" : "textMuted"}>
          {t(value ? "common.on" : "common.off")}
        </Text>
      </View>
    </Row>
  )
}

const $control: ViewStyle = { alignItems: "center" }

const $label = defineStyle(({ controlHeight }) => ({
  flex: 1,
  justifyContent: "center",
  minHeight: controlHeight,
}))
