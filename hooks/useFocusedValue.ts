import { useIsFocused } from "@react-navigation/native"
import { useState } from "react"

/** Holds `value` while the screen is covered, so that a hidden list does no work for each save. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused()
  const [focusedValue, setFocusedValue] = useState(value)
  if (isFocused && focusedValue !== value) setFocusedValue(value)
  return isFocused ? value : focusedValue
}
