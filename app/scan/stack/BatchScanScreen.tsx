import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { Screen } from "@/components/Screen"
import { useConfirmation } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { MAX_BATCH_PAGE_COUNT } from "@/kitchen/scan/scanBatch"
import type { ReactElement } from "react"
import { RecognitionProgress } from "../RecognitionProgress"
import { CaptureIntro } from "../capture/CaptureIntro"
import { useDroppedScans } from "../capture/useDroppedScans"
import { useScan } from "../useScan"
import { PageGrid } from "./PageGrid"
import { SourceButtons } from "./SourceButtons"
import { StartReviewButton } from "./StartReviewButton"

export function BatchScanScreen(): ReactElement {
  const { batch, isLoaded, pendingSourceCount, addSources, discardBatch } = useScan("stack")
  const requestConfirmation = useConfirmation()
  useDroppedScans(addSources)

  async function confirmDiscard(): Promise<void> {
    const request = t("scan.stack.discardRequest", { returnObjects: true })
    if (await requestConfirmation({ ...request, isDestructive: true })) await discardBatch()
  }

  if (batch.pages.length === 0) {
    return (
      <Screen title={t("add.scan.label")}>
        <RecognitionProgress mode="stack" fillsScreen />
        {isLoaded && pendingSourceCount === 0 && (
          <CaptureIntro drawing="cards" message={t("scan.stack.intro")}>
            <SourceButtons />
          </CaptureIntro>
        )}
      </Screen>
    )
  }

  const overflowCount = batch.overflowPages.length
  return (
    <Screen title={t("add.scan.label")} footer={<StartReviewButton grows variant="primary" />}>
      {batch.pages.length < MAX_BATCH_PAGE_COUNT ? (
        <Row wraps gap="xs">
          <SourceButtons />
        </Row>
      ) : (
        <Banner
          title={t("scan.stack.full.heading", { pageCount: MAX_BATCH_PAGE_COUNT })}
          message={
            overflowCount > 0
              ? t("scan.stack.overflow", { count: overflowCount })
              : t("scan.stack.full.message")
          }
        />
      )}
      <RecognitionProgress mode="stack" />
      <PageGrid />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t("scan.stack.discard")}
        disabled={pendingSourceCount > 0}
        onPress={confirmDiscard}
      />
    </Screen>
  )
}
