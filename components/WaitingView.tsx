import { t } from "@/i18n"
import type { ReactElement } from "react"
import { Button } from "./Button"
import { MessageView } from "./MessageView"
import { ProgressBar } from "./ProgressBar"

interface WaitingViewProps {
  /** Names the stage that is really running. */
  caption: string
  progress?: number
  onCancel?: () => void
}

export function WaitingView({ caption, progress, onCancel }: WaitingViewProps): ReactElement {
  return (
    <MessageView drawing="whisk" heading={caption}>
      <ProgressBar label={caption} progress={progress} />
      {onCancel && <Button label={t("common.cancel")} onPress={onCancel} />}
    </MessageView>
  )
}
