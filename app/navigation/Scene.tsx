import { useIsLibraryComplete } from "@/hooks/useLibrary"
import { useIsFocused, useRoute } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { Platform, View, type ViewStyle } from "react-native"

const FIRST_SCREEN_ROUTES = ["Home", "Recipes"]

/**
 * In a browser a covered screen stays in the document. `visibility` takes it out of the Tab order
 * and, unlike `display: none`, keeps the sizes that its virtualised list has measured.
 */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === "web"
  const { name } = useRoute()
  const hasItsData = useIsLibraryComplete() || FIRST_SCREEN_ROUTES.includes(name)
  return <View style={isHidden ? $hidden : $scene}>{hasItsData && children}</View>
}

const $scene: ViewStyle = { flex: 1 }

const $hidden: ViewStyle = { flex: 1, visibility: "hidden" }
