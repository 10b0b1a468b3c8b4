import { useReducedMotion } from "@/hooks/useReducedMotion"
import { useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View } from "react-native"
import Bar from "react-native-progress/Bar"

interface ProgressBarProps {
  label: string
  /** From 0 to 1. Without it the bar is indeterminate. */
  progress?: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  // Easing between values would draw every frame, at the expense of the task that is running.
  const isAnimated = !useReducedMotion() && progress === undefined
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        indeterminate={isAnimated}
        animated={isAnimated}
        width={null}
        height={14}
        borderRadius={8}
        color={colors.accent}
        unfilledColor={colors.band}
        borderColor={colors.outline}
      />
    </View>
  )
}
