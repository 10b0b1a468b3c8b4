import { createLazyComponent } from "@/components/createLazyComponent"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { useIsFocused } from "@react-navigation/native"
import type { ComponentType, ReactElement, ReactNode } from "react"
import { Platform, View } from "react-native"
import { AddScreen } from "../add/AddScreen"
import { LibraryScreen } from "../library/LibraryScreen"
import { TABS, type TabName, type TabParams } from "./tabs"

const Tabs = createBottomTabNavigator<TabParams>()

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Recipes: LibraryScreen,
  Categories: createLazyComponent(
    async () => (await import("../categories/CategoriesScreen")).CategoriesScreen,
  ),
  Pantry: createLazyComponent(async () => (await import("../pantry/PantryScreen")).PantryScreen),
  Add: AddScreen,
  Settings: createLazyComponent(
    async () => (await import("../settings/SettingsScreen")).SettingsScreen,
  ),
}

/** In a browser an inactive tab stays in the document, where the Tab key would still reach it. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === "web"
  return <View style={{ flex: 1, display: isHidden ? "none" : "flex" }}>{children}</View>
}

/** The five root screens. `AppLayout` draws the drawer or sidebar in place of a tab bar. */
export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  )
}
