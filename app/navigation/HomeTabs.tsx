import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ComponentType, ReactElement } from "react"
import { Platform } from "react-native"
import { AddScreen } from "../add/AddScreen"
import { LibraryScreen } from "../library/LibraryScreen"
import { Scene } from "./Scene"
import { createLazyScreen } from "./createLazyScreen"
import { TABS, type TabName, type TabParams } from "./tabs"

const Tabs = createBottomTabNavigator<TabParams>()

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Recipes: LibraryScreen,
  Categories: createLazyScreen("CategoriesScreen"),
  Pantry: createLazyScreen("PantryScreen"),
  Add: AddScreen,
  Settings: createLazyScreen("SettingsScreen"),
}

/** The five root screens. `AppLayout` draws the drawer or sidebar in place of a tab bar. */
export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  )
}
