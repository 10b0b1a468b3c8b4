import { useSetting } from "@/hooks/useSettings"
import { annotateTemperatures } from "@/kitchen/amounts/convertMeasures"
import type { TextVariant } from "@/theme/typography"
import type { ReactElement } from "react"
import { Text } from "./Text"

/** A step, with its temperatures also in the chosen measurement system. */
export function StepText({ text, variant }: { text: string; variant?: TextVariant }): ReactElement {
  return (
    <Text variant={variant}>{annotateTemperatures(text, useSetting("measurementSystem"))}</Text>
  )
}
