import { useTheme } from "@/theme"
import type { ColorName } from "@/theme/colors"
import type { KeyboardEvent, ReactElement, ReactNode } from "react"
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
  /** The background while pressed or hovered. */
  activeColor?: ColorName
  children: ReactNode
}

/** The base of every control. Its role is "button" unless another is given. */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = "button", activeColor = "selected", onPress, style, disabled, ...rest } = props
  const { colors } = useTheme()

  // react-native-web maps the space bar to a press for buttons only.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== " " || role === "button" || disabled) return
    event.preventDefault()
    onPress()
  }

  return (
    <Pressable
      {...rest}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !disabled && { backgroundColor: colors[activeColor] },
        disabled && $disabled,
      ]}
    />
  )
}

const $disabled: ViewStyle = { opacity: 0.45 }
