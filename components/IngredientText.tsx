import { useFoodLogic } from "@/hooks/useFoodLogic"
import { useSetting } from "@/hooks/useSettings"
import { type MeasurementSystem, convertLine } from "@/kitchen/amounts/convertMeasures"
import { splitScaledLine } from "@/kitchen/amounts/scaleLine"
import type { ReactElement } from "react"
import { Text } from "./Text"

interface IngredientTextProps {
  raw: string
  scaleFactor: number
  isChecked?: boolean
}

/** A component of its own, so that the food table loads only where a conversion is shown. */
function ConvertedAmount(
  props: IngredientTextProps & { system: MeasurementSystem },
): ReactElement | null {
  const { raw, scaleFactor, system, isChecked } = props
  const foodLogic = useFoodLogic()
  const amount = foodLogic && convertLine(raw, scaleFactor, system, foodLogic.getGramsPerCup(raw))
  if (!amount) return null
  return (
    <Text variant="bodyBold" color={isChecked ? "textMuted" : "accent"}>
      {` (${amount})`}
    </Text>
  )
}

/** One scaled ingredient line, with its amounts set larger so that fractions can be read. */
export function IngredientText({ raw, scaleFactor, isChecked }: IngredientTextProps): ReactElement {
  const system = useSetting("measurementSystem")
  const color = isChecked ? "textMuted" : "text"
  return (
    <Text color={color}>
      {splitScaledLine(raw, scaleFactor).map(({ text, isAmount }, index) =>
        isAmount ? (
          <Text key={index} variant="amount" color={color}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {system !== "original" && (
        <ConvertedAmount
          raw={raw}
          scaleFactor={scaleFactor}
          system={system}
          isChecked={isChecked}
        />
      )}
    </Text>
  )
}
