import { useAppStore } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import { createNoticeStore } from "@/stores/noticeStore"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"
import { Banner } from "./Banner"
import { Button } from "./Button"

/** Takes its own space under the screen, so that a notice never covers a button. */
export function NoticeList(): ReactElement | null {
  const theme = useTheme()
  const notices = useAppStore(createNoticeStore, (state) => state.notices)
  const dismissNotice = useAppStore(createNoticeStore, (state) => state.dismissNotice)
  if (notices.length === 0) return null
  return (
    <ScrollView style={$list(theme)} contentContainerStyle={$content(theme)}>
      {[...notices].reverse().map(({ key, tone, message, action }) => (
        <Banner key={key} tone={tone} message={message}>
          {action && (
            <Button
              label={action.label}
              onPress={() => {
                dismissNotice(key)
                action.onPress()
              }}
            />
          )}
          <Button label={t("common.dismiss")} onPress={() => dismissNotice(key)} />
        </Banner>
      ))}
    </ScrollView>
  )
}

const $list = defineStyle(({ colors }) => ({
  flexGrow: 0,
  maxHeight: "45%",
  borderTopWidth: 1,
  borderTopColor: colors.hairline,
}))

const $content = defineStyle(({ spacing }) => ({ gap: spacing.xs, padding: spacing.xs }))
