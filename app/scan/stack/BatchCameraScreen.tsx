import { Column, Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { MessageView } from "@/components/MessageView"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { canContinuePage } from "@/kitchen/scan/batchQueries"
import { MAX_BATCH_PAGE_COUNT } from "@/kitchen/scan/scanBatch"
import type { ScanSource } from "@/services/scan/importScan"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { RecognitionProgress } from "../RecognitionProgress"
import { CameraScreen } from "../capture/CameraScreen"
import { LibraryButton } from "../capture/LibraryButton"
import { useScan } from "../useScan"
import { PageThumbnail } from "../viewer/PageThumbnail"
import { StartReviewButton } from "./StartReviewButton"

export function BatchCameraScreen({ navigation }: RouteProps<"BatchCamera">): ReactElement {
  const theme = useTheme()
  const { batch, addSources } = useScan("stack")
  const lastPage = batch.pages.at(-1)

  function addPickedPages(sources: ScanSource[]): Promise<boolean> {
    navigation.popTo("BatchScan")
    return addSources(sources)
  }

  if (batch.pages.length >= MAX_BATCH_PAGE_COUNT) {
    return (
      <Screen title={t("add.scan.label")}>
        <MessageView
          drawing="cards"
          heading={t("scan.stack.full.heading", { pageCount: MAX_BATCH_PAGE_COUNT })}
          message={t("scan.stack.full.message")}
        >
          <StartReviewButton variant="primary" replacesScreen />
        </MessageView>
      </Screen>
    )
  }

  return (
    <CameraScreen
      title={t("add.scan.label")}
      canJoinPrevious={canContinuePage(batch, lastPage)}
      onCapture={(source, placement) => addSources([source], placement)}
      libraryButton={<LibraryButton variant="primary" allowsMultiple onPick={addPickedPages} />}
      actions={lastPage && <StartReviewButton replacesScreen />}
    >
      <Row style={$status(theme)}>
        {lastPage ? (
          <>
            <PageThumbnail imageRef={lastPage.imageRef} width={72} />
            <Column fills gap="xxxs">
              <LiveText variant="bodyBold">
                {t("scan.stack.pageCount", { count: batch.pages.length })}
              </LiveText>
              <RecognitionProgress mode="stack" />
            </Column>
          </>
        ) : (
          <Text color="textMuted">{t("scan.camera.hint")}</Text>
        )}
      </Row>
    </CameraScreen>
  )
}

// The height is reserved, so that the preview does not move as the progress bar comes and goes.
const $status = defineStyle(({ type, spacing }) => ({
  minHeight: type.bodyBold.lineHeight + type.small.lineHeight + spacing.lg,
}))
