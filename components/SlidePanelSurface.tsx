import { defineStyle, useTheme } from "@/theme"
import { READING_COLUMN_WIDTH } from "@/theme/metrics"
import type { ReactElement, ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { OverlayProps } from "./Overlay"

type PanelEdge = "left" | "bottom"

export interface SlidePanelProps extends OverlayProps {
  edge: PanelEdge
}

/** The background and safe area that the phone and browser versions of `SlidePanel` share. */
export function SlidePanelSurface(props: { edge: PanelEdge; children: ReactNode }): ReactElement {
  const theme = useTheme()
  const { top, bottom, left } = useSafeAreaInsets()
  const edgeStyle =
    props.edge === "left" ? [$drawer(theme), { paddingTop: top, paddingLeft: left }] : $sheet(theme)
  return <View style={[edgeStyle, { paddingBottom: bottom }]}>{props.children}</View>
}

export const $panelPositions: Record<PanelEdge, ViewStyle> = {
  left: { position: "absolute", top: 0, bottom: 0, width: "88%", maxWidth: 400 },
  bottom: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: READING_COLUMN_WIDTH,
    maxHeight: "88%",
  },
}

const $drawer = defineStyle(({ colors }) => ({ flex: 1, backgroundColor: colors.card }))

const $sheet = defineStyle(({ colors, radii }) => ({
  flexShrink: 1,
  overflow: "hidden",
  borderTopLeftRadius: radii.card,
  borderTopRightRadius: radii.card,
  backgroundColor: colors.card,
}))
