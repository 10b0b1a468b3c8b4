import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { KeyboardInsetView } from "./KeyboardViews"
import { Overlay } from "./Overlay"
import { Text } from "./Text"

interface DialogProps {
  title: string
  onClose: () => void
  /** The content, ending with its buttons. Include one that closes the dialog. */
  children: ReactNode
}

/** Open while it is mounted. iOS presents one modal at a time, so do not open two together. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const theme = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardInsetView style={$viewport(theme)}>
        <View style={[$dialog(theme), { marginTop: top + 12, marginBottom: bottom + 12 }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={$content(theme)}>
            <Text variant="heading" headingLevel={2} tabIndex={-1}>
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardInsetView>
    </Overlay>
  )
}

const $viewport = defineStyle(({ spacing }) => ({
  flex: 1,
  alignItems: "center",
  justifyContent: "center",
  paddingHorizontal: spacing.sm,
  pointerEvents: "box-none",
}))

const $dialog = defineStyle(({ colors, radii, textScale }) => ({
  flexShrink: 1,
  width: "100%",
  maxWidth: 520 * textScale,
  overflow: "hidden",
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.card,
}))

const $content = defineStyle(({ spacing }) => ({
  gap: spacing.md,
  paddingHorizontal: spacing.md + spacing.xxs,
  paddingVertical: spacing.lg,
}))
