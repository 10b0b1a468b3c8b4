import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { Text } from "@/components/Text"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { estimateCandidateCount, hasRecipeText } from "@/kitchen/scan/batchQueries"
import type { ScanCandidate } from "@/kitchen/scan/scanBatch"
import { type ReactElement, useState } from "react"
import type { ViewStyle } from "react-native"
import { RecognitionProgress } from "../RecognitionProgress"
import { CandidatePanels } from "../candidate/CandidatePanels"
import { SaveAsImageButton } from "../candidate/SaveAsImageButton"
import { useCandidate } from "../candidate/useCandidate"
import { useScan } from "../useScan"
import { PageButton } from "../viewer/PageButton"
import { ReviewLayout } from "./ReviewLayout"
import { SplitMergeDialog } from "./SplitMergeDialog"
import { useInputDelay } from "./useInputDelay"

export function CandidateReview({ candidate }: { candidate: ScanCandidate }): ReactElement {
  const { batch } = useScan("stack")
  const { isCompact } = useLayout()
  const controls = useCandidate("stack", candidate)
  const isInputDelayed = useInputDelay()
  const [isRegrouping, setIsRegrouping] = useState(false)
  const [acceptRecipe] = useAsyncAction(controls.saveRecipe)
  const hasRecipe = hasRecipeText(controls.draft)
  const start = controls.draft.ingredientRegions?.find(Boolean)
  const position = {
    number: batch.candidates.indexOf(candidate) + 1,
    total: estimateCandidateCount(batch),
  }

  const buttonProps = { grows: true, disabled: isInputDelayed }
  const saveAsImageButton = <SaveAsImageButton controls={controls} disabled={isInputDelayed} />
  const decisionButtons = !controls.hasEditorSession && (
    <>
      <Button {...buttonProps} label={t("scan.review.skip")} onPress={controls.skipRecipe} />
      {hasRecipe ? (
        <>
          <Button {...buttonProps} label={t("common.edit")} onPress={controls.openInEditor} />
          <Button
            {...buttonProps}
            variant="primary"
            icon="checkmark"
            label={t("scan.review.accept")}
            onPress={acceptRecipe}
          />
        </>
      ) : (
        saveAsImageButton
      )}
    </>
  )
  const regroupButton = batch.pages.length > 1 && !controls.hasEditorSession && (
    <Button label={t("scan.regroup.title")} onPress={() => setIsRegrouping(true)} />
  )

  // With very large text, fixed buttons would leave no room for the recipe, so they scroll with it.
  return (
    <Screen
      width="wide"
      scrolls={false}
      actions={!isCompact && regroupButton}
      footer={!isCompact && decisionButtons}
    >
      <ReviewLayout
        startPosition={start ? (start.pageIndex + start.y) / controls.pages.length : 0}
        pages={controls.pages.map((page) => (
          <PageButton
            key={page.id}
            imageRef={page.imageRef}
            pageNumber={batch.pages.indexOf(page) + 1}
          />
        ))}
      >
        <Row wraps gap="xxs" style={$header}>
          <ScreenTitle title={t("scan.review.title")} />
          <LiveText color="textMuted">{t("scan.review.position", position)}</LiveText>
        </Row>
        {controls.pages.length > 1 && (
          <Text variant="small" color="textMuted">
            {t("scan.review.severalPages", { pageCount: controls.pages.length })}
          </Text>
        )}
        <CandidatePanels controls={controls} />
        {isCompact && <Row wraps>{decisionButtons}</Row>}
        {isCompact && regroupButton}
        {hasRecipe && <Row>{saveAsImageButton}</Row>}
        {hasRecipe && <RecognitionProgress mode="stack" />}
      </ReviewLayout>
      {isRegrouping && (
        <SplitMergeDialog controls={controls} onClose={() => setIsRegrouping(false)} />
      )}
    </Screen>
  )
}

const $header: ViewStyle = { justifyContent: "space-between" }
