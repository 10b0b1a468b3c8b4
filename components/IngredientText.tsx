import { splitScaledLine } from "@/kitchen/amounts/scaleLine"
import type { ReactElement } from "react"
import type { TextStyle } from "react-native"
import { Text } from "./Text"

interface IngredientTextProps {
  raw: string
  scaleFactor: number
  isChecked?: boolean
}

/** One scaled ingredient line, with its amounts set larger so that fractions can be read. */
export function IngredientText({ raw, scaleFactor, isChecked }: IngredientTextProps): ReactElement {
  const color = isChecked ? "textMuted" : "text"
  return (
    <Text color={color} style={isChecked && $checked}>
      {splitScaledLine(raw, scaleFactor).map(({ text, isAmount }, index) =>
        isAmount ? (
          <Text key={index} variant="amount" color={color}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  )
}

const $checked: TextStyle = { textDecorationLine: "line-through" }
