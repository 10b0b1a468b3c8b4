import type { ProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { Button } from "./Button"
import { Column, Row } from "./Flex"
import { LiveText } from "./LiveText"
import { ProgressBar } from "./ProgressBar"

/** A compact `WaitingView`, which takes the place of the button that started `task`. */
export function TaskProgress(props: { caption: string; task: ProgressTask }): ReactElement {
  const { caption, task } = props
  const theme = useTheme()
  return (
    <Row wraps style={$row(theme)}>
      <Column gap="xxs" style={$status(theme)}>
        <LiveText variant="bodyBold">{caption}</LiveText>
        <ProgressBar label={caption} progress={task.progress} />
      </Column>
      <Button label={t("common.cancel")} onPress={task.cancelTask} />
    </Row>
  )
}

const $row = defineStyle(() => ({ width: "100%" }))

const $status = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 180 * textScale,
}))
