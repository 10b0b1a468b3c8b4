import { Screen } from "@/components/Screen"
import { t } from "@/i18n"
import { listPendingCandidates } from "@/kitchen/scan/batchQueries"
import type { ReactElement } from "react"
import { RecognitionProgress } from "../RecognitionProgress"
import { useScan } from "../useScan"
import { CandidateReview } from "./CandidateReview"
import { ReviewSummary } from "./ReviewSummary"

export function ReviewScreen(): ReactElement {
  const { batch, isLoaded, pendingSourceCount } = useScan("stack")
  const candidate = listPendingCandidates(batch).at(0)
  if (candidate && isLoaded) return <CandidateReview key={candidate.id} candidate={candidate} />

  const isFinished =
    isLoaded && pendingSourceCount === 0 && batch.pages.every((page) => page.content)
  return (
    <Screen title={t("scan.review.title")}>
      {isFinished ? <ReviewSummary /> : <RecognitionProgress mode="stack" fillsScreen />}
    </Screen>
  )
}
