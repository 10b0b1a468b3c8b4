import { Platform, StyleSheet, type TextStyle, type ViewStyle } from "react-native"
import type { TextBlockKind } from "@/kitchen/pages/pageModel"

// Paper is black on white in the dark theme too.
const INK_COLOR = "#000000"
const SERIF_FAMILY = Platform.select({
  ios: "Georgia",
  android: "serif",
  default: 'Georgia, "Times New Roman", serif',
})

export type PreviewStyles = Record<TextBlockKind | "coverTitle" | "source", TextStyle> &
  Record<"marker" | "amount", TextStyle> &
  Record<"line" | "leader", ViewStyle>

/** The counterpart of the print style sheet, for a body text size of `fontSize`. */
export function createPreviewStyles(fontSize: number): PreviewStyles {
  const createTextStyle = (size: number): TextStyle => ({
    color: INK_COLOR,
    fontFamily: SERIF_FAMILY,
    fontSize: size,
    lineHeight: Math.round(size * 1.3),
  })
  const body = createTextStyle(fontSize)
  // A fixed increment keeps a title's words whole on a narrow phone at the largest text size.
  const title: TextStyle = { ...createTextStyle(fontSize + 12), fontWeight: "bold" }
  return StyleSheet.create({
    title,
    coverTitle: {
      ...title,
      marginBottom: fontSize,
      paddingVertical: fontSize,
      borderTopWidth: 2,
      borderBottomWidth: 2,
      borderColor: INK_COLOR,
    },
    runningHead: { ...body, textAlign: "right" },
    facts: body,
    paragraph: body,
    remark: { ...body, fontStyle: "italic" },
    source: { ...body, marginTop: fontSize / 3, fontStyle: "italic" },
    heading: {
      ...createTextStyle(fontSize + 3),
      marginTop: fontSize / 1.5,
      borderBottomWidth: 1,
      borderColor: INK_COLOR,
      fontWeight: "bold",
    },
    subheading: { ...body, fontStyle: "italic", fontWeight: "bold" },
    line: { flexDirection: "row", gap: fontSize / 3 },
    marker: {
      ...body,
      minWidth: fontSize * 1.3,
      fontWeight: "bold",
      textAlign: "right",
      flexShrink: 0,
    },
    amount: { ...body, fontSize: fontSize + 2, fontWeight: "bold" },
    leader: {
      flexGrow: 1,
      marginBottom: fontSize / 3,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: INK_COLOR,
    },
  })
}
