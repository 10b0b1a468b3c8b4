import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, type Ref, useState } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { FieldError } from "./FieldError"
import { Column } from "./Flex"
import { Text } from "./Text"

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps the label for screen readers only, where the surroundings name the field. */
  hidesLabel?: boolean
  help?: string
  error?: string
  /** What the field stands on. Its fill is the other of the two. */
  surface?: "card" | "page"
  ref?: Ref<TextInput>
}

/** A `multiline` field grows with its text. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, hidesLabel, help, error, surface = "card", style, ...inputProps } = props
  const theme = useTheme()
  const { colors } = theme
  const [isFocused, setIsFocused] = useState(false)
  const restingBorderColor = error ? colors.danger : colors.outline
  const stateColors = {
    backgroundColor: surface === "card" ? colors.page : colors.card,
    borderColor: isFocused ? colors.accent : restingBorderColor,
  }
  return (
    <Column gap="xxs">
      {!hidesLabel && (
        <Text variant="bodyBold" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        allowFontScaling={false}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={theme.isDark ? "dark" : "light"}
        scrollEnabled={!inputProps.multiline}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true)
          inputProps.onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          inputProps.onBlur?.(event)
        }}
        style={[$input(theme), stateColors, style]}
      />
      {help ? (
        <Text variant="small" color="textMuted">
          {help}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Column>
  )
}

const $input = defineStyle(({ colors, spacing, radii, type, controlHeight }) => ({
  minHeight: controlHeight,
  width: "100%",
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.sm + spacing.xxxs,
  borderRadius: radii.control,
  borderWidth: 1,
  color: colors.text,
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
}))
