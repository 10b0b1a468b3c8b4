import { useTheme } from "@/theme"
import { ActionSheetProvider } from "@expo/react-native-action-sheet"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { type ReactElement, useEffect } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"

export function PlatformProviders({ children }: { children: ReactElement }): ReactElement {
  const { isDark, colors } = useTheme()
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page])
  return (
    <GestureHandlerRootView>
      <StatusBar style={isDark ? "light" : "dark"} />
      <KeyboardProvider>
        <ActionSheetProvider>{children}</ActionSheetProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
