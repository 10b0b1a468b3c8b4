import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { ProgressBar } from "@/components/ProgressBar"
import { WaitingView } from "@/components/WaitingView"
import { t } from "@/i18n"
import type { ScanMode } from "@/services/scan/storedBatch"
import type { ReactElement } from "react"
import { useScan } from "./useScan"

interface RecognitionProgressProps {
  mode: ScanMode
  /** Shows the waiting view, for a screen that has nothing else to show yet. */
  fillsScreen?: boolean
}

/** Renders nothing once every page has been added and recognised. */
export function RecognitionProgress(props: RecognitionProgressProps): ReactElement | null {
  const { mode, fillsScreen } = props
  const { batch, pendingSourceCount, recognitionFailure, recognizePages } = useScan(mode)
  const pageCount = batch.pages.length
  const readCount = batch.pages.filter((page) => page.content).length
  const hasUnreadPages = readCount < pageCount
  if (!hasUnreadPages && pendingSourceCount === 0) return null

  if (recognitionFailure && hasUnreadPages) {
    const { kind } = recognitionFailure
    const message = t(
      kind === "unavailable" ? "scan.failure.unavailable" : `common.failure.${kind}`,
    )
    return (
      <Banner tone="error" message={message}>
        <Button label={t("common.tryAgain")} onPress={recognizePages} />
      </Banner>
    )
  }

  const stage = hasUnreadPages ? "stack" : "adding"
  const counts = { pageNumber: readCount + 1, pageCount }
  const caption = t(`scan.progress.${mode === "photo" ? "photo" : stage}`, counts)
  const progress = readCount > 0 ? readCount / (pageCount + pendingSourceCount) : undefined
  if (fillsScreen) return <WaitingView caption={caption} progress={progress} />
  return (
    <Column gap="xxs">
      <LiveText variant="small" color="textMuted">
        {caption}
      </LiveText>
      <ProgressBar label={caption} progress={progress} />
    </Column>
  )
}
