import { useIsFocused } from "@react-navigation/native"
import { useState } from "react"

/** Holds the last `value` from before the screen was covered, until it is focused again. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused()
  const [focusedValue, setFocusedValue] = useState(value)
  if (isFocused && focusedValue !== value) setFocusedValue(value)
  return isFocused ? value : focusedValue
}
