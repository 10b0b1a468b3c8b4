import { t } from "@/i18n"
import { useTheme } from "@/theme"
import { useActionSheet } from "@expo/react-native-action-sheet"
import { useEffect, useEffectEvent } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon } from "./Icon"
import type { ChoiceSheetProps } from "./choiceSheetProps"

// Android's sheet has rows of a fixed height, and applies the system font scale by itself.
const OPTION_FONT_SIZE = 22

/** Presents the platform's action sheet when it mounts. */
export function ChoiceSheet({ title, choices, onClose }: ChoiceSheetProps): null {
  const { showActionSheetWithOptions } = useActionSheet()
  const { colors, type, isDark } = useTheme()
  const insets = useSafeAreaInsets()

  const presentSheet = useEffectEvent(() => {
    const textStyle = { fontSize: OPTION_FONT_SIZE, color: colors.text }
    showActionSheetWithOptions(
      {
        title,
        options: [...choices.map((choice) => choice.label), t("common.cancel")],
        cancelButtonIndex: choices.length,
        icons: [...choices.map((choice) => choice.icon), "close" as const].map((name, index) => (
          <Icon key={index} name={name} scale={0.65} />
        )),
        useModal: true,
        userInterfaceStyle: isDark ? "dark" : "light",
        textStyle: { ...textStyle, fontFamily: type.body.fontFamily },
        titleTextStyle: { ...textStyle, fontFamily: type.heading.fontFamily },
        containerStyle: { backgroundColor: colors.card, paddingBottom: insets.bottom },
      },
      (selectedIndex = choices.length) => {
        onClose()
        choices.at(selectedIndex)?.onSelect()
      },
    )
  })
  useEffect(() => presentSheet(), [])
  return null
}
