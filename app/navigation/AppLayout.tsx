import { ConfirmationDialog } from "@/components/ConfirmationDialog"
import { NoticeList } from "@/components/NoticeList"
import { SlidePanel } from "@/components/SlidePanel"
import { ToastOutlet } from "@/components/Toasts"
import { useAppStore } from "@/hooks/useAppContext"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { createDrawerStore } from "@/stores/drawerStore"
import { defineStyle, useTheme } from "@/theme"
import { type NavigationState, getFocusedRouteNameFromRoute } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { TimerBar } from "../cooking/TimerBar"
import { HandoffListener } from "../extension/HandoffListener"
import { IncomingShareListener } from "../importing/IncomingShareListener"
import { SyncScheduler } from "../sync/SyncScheduler"
import { IncomingFileListener } from "../transfer/IncomingFileListener"
import { Sidebar } from "./Sidebar"

interface AppLayoutProps {
  state: NavigationState
  children: ReactNode
}

/** What surrounds every screen: the safe area, the sidebar or drawer, timers and messages. */
export function AppLayout({ state, children }: AppLayoutProps): ReactElement {
  const theme = useTheme()
  const { hasSidebar, sidebarWidth } = useLayout()
  const isDrawerOpen = useAppStore(createDrawerStore, (drawer) => drawer.isOpen)
  const setIsDrawerOpen = useAppStore(createDrawerStore, (drawer) => drawer.setIsOpen)
  const closeDrawer = (): void => setIsDrawerOpen(false)
  const activeTab = getFocusedRouteNameFromRoute(state.routes[0]) ?? "Recipes"
  const isCooking = state.routes[state.index].name === "Cook"

  return (
    <SafeAreaView style={$root(theme)}>
      {hasSidebar && !isCooking && (
        <View style={[$sidebar(theme), { width: sidebarWidth }]}>
          <Sidebar activeTab={activeTab} />
        </View>
      )}
      <View role="main" style={$main(theme)}>
        <TimerBar />
        <View style={$main(theme)}>{children}</View>
        <NoticeList />
        <ToastOutlet />
      </View>
      {isDrawerOpen && !hasSidebar && (
        <SlidePanel edge="left" label={t("navigation.menu")} onClose={closeDrawer}>
          <Sidebar activeTab={activeTab} onClose={closeDrawer} />
        </SlidePanel>
      )}
      <ConfirmationDialog />
      <HandoffListener />
      <IncomingFileListener />
      <IncomingShareListener />
      <SyncScheduler />
    </SafeAreaView>
  )
}

const $root = defineStyle(({ colors }) => ({
  flex: 1,
  flexDirection: "row",
  backgroundColor: colors.page,
}))

const $sidebar = defineStyle(({ colors }) => ({
  borderRightWidth: 1,
  borderRightColor: colors.hairline,
  backgroundColor: colors.card,
}))

const $main = defineStyle(() => ({ flex: 1 }))
