import { RenderErrorBoundary } from "@/components/RenderErrorBoundary"
import { useReducedMotion } from "@/hooks/useReducedMotion"
import { useTheme } from "@/theme"
import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ComponentType, type ReactElement, useMemo } from "react"
import { Platform } from "react-native"
import { AppLayout } from "./AppLayout"
import { HomeTabs } from "./HomeTabs"
import { Scene } from "./Scene"
import { browserLinking } from "./browserLinking"
import { stackRoutes } from "./stackRoutes"
import { usePreloading } from "./usePreloading"

const Stack = createNativeStackNavigator()

// In a browser this presentation leaves covered screens laid out, for `Scene` to hide.
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card"

export function RootNavigator(): ReactElement {
  usePreloading()
  const { isDark, colors } = useTheme()
  const animation = useReducedMotion() ? "none" : "default"
  const containerTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  )

  return (
    <NavigationContainer
      theme={containerTheme}
      linking={Platform.OS === "web" ? browserLinking : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, presentation: PRESENTATION }}
        layout={({ state, children }) => <AppLayout state={state}>{children}</AppLayout>}
        screenLayout={({ navigation, route, children }) => (
          <RenderErrorBoundary onBack={route.name === "Home" ? undefined : navigation.goBack}>
            <Scene>{children}</Scene>
          </RenderErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        {Object.entries(stackRoutes).map(([name, { component }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            // In Cook Mode a swipe changes the step, so it must not also leave the screen.
            options={{ gestureEnabled: name !== "Cook" }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
