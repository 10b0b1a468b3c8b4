import { defineStyle } from "@/theme"
import { useWindowDimensions } from "react-native"

const SINGLE_ROW_BARS_WIDTH = 720
/** Wider than the reading column, because a step's text is about twice the size. */
const STEP_COLUMN_WIDTH = 900

/** Whether the header and the footer each fit on one row. */
export function useHasSingleRowBars(): boolean {
  return useWindowDimensions().width >= SINGLE_ROW_BARS_WIDTH
}

export const $cookColumn = defineStyle(({ spacing }) => ({
  alignSelf: "center",
  width: "100%",
  maxWidth: STEP_COLUMN_WIDTH,
  paddingHorizontal: spacing.md,
}))
