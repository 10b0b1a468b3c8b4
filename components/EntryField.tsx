import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "./Button"
import { Column, Row } from "./Flex"
import { Text } from "./Text"
import { TextField, type TextFieldProps } from "./TextField"

interface EntryFieldProps extends TextFieldProps {
  /** The button's name for screen readers. */
  addLabel: string
  onAdd: () => void
}

/** A field with an Add button, for typing one item after another. Enter adds and keeps the focus. */
export function EntryField({ addLabel, onAdd, ...fieldProps }: EntryFieldProps): ReactElement {
  const theme = useTheme()
  return (
    <Column gap="xxs">
      <Text variant="bodyBold" aria-hidden>
        {fieldProps.label}
      </Text>
      <Row wraps gap="xs">
        <View style={$field(theme)}>
          <TextField
            hidesLabel
            surface="page"
            submitBehavior="submit"
            // react-native-web does not implement `submitBehavior`.
            blurOnSubmit={false}
            onSubmitEditing={onAdd}
            {...fieldProps}
          />
        </View>
        <Button
          variant="primary"
          label={t("navigation.Add")}
          aria-label={addLabel}
          onPress={onAdd}
        />
      </Row>
    </Column>
  )
}

const $field = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 100 * textScale,
  maxWidth: 600 * textScale,
}))
