import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { $cookColumn, useHasSingleRowBars } from "./cookLayout"
import { useReadAloud } from "./useReadAloud"

interface CookHeaderProps {
  stepText: string | undefined
  /** The title, or the tabs of several dishes. */
  children: ReactNode
}

export function CookHeader({ stepText, children }: CookHeaderProps): ReactElement {
  const theme = useTheme()
  const navigation = useAppNavigation()
  const isSingleRow = useHasSingleRowBars()
  const readAloud = useReadAloud(stepText)
  return (
    <View style={[$cookColumn(theme), isSingleRow ? $singleRowHeader(theme) : $header(theme)]}>
      <Row gap={isSingleRow ? "lg" : "xxxs"} style={$buttons(theme)}>
        <Button
          variant="plain"
          icon="close"
          label={t("cooking.leave")}
          aria-label={t("cooking.leaveLabel")}
          onPress={() => navigation.goBack()}
        />
        <Column fills>{isSingleRow && children}</Column>
        {readAloud && (
          <Button
            variant="plain"
            icon={readAloud.isEnabled ? "volume-mute-outline" : "volume-high-outline"}
            label={t(readAloud.isEnabled ? "cooking.readAloud.stop" : "cooking.readAloud.start")}
            onPress={() => readAloud.setIsEnabled(!readAloud.isEnabled)}
          />
        )}
      </Row>
      {!isSingleRow && children}
    </View>
  )
}

const $header = defineStyle(({ spacing }) => ({ paddingVertical: spacing.xxs }))

const $singleRowHeader = defineStyle(({ spacing }) => ({ paddingVertical: spacing.xs }))

const $buttons = defineStyle(({ spacing }) => ({ marginHorizontal: -spacing.xs }))
