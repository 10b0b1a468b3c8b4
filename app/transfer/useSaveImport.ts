import { showToast } from "@/components/Toasts"
import { useAppContext } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import type { ProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import type { ImportCandidate } from "@/services/transfer/planImport"
import { type ImportOutcome, saveImport } from "@/services/transfer/saveImport"

const INTERRUPTION_NOTICE_KEY = "import-interrupted"

function describeFailure(kind: ImportOutcome["kind"]): string | undefined {
  if (kind === "ok" || kind === "cancelled") return undefined
  return kind === "unreadable" ? t("transfer.reasons.unreadable") : t(`common.failure.${kind}`)
}

/** `onSaved` also receives the part of an interrupted save. A complete one opens the Recipe List. */
export function useSaveImport(
  task: ProgressTask,
  onSaved: (savedCandidates: ImportCandidate[]) => void,
): [saveCandidates: (candidates: ImportCandidate[]) => Promise<void>, isSaving: boolean] {
  const context = useAppContext()
  const navigation = useAppNavigation()
  const { showNotice, dismissNotice } = useNotices()

  function reportInterruption({ kind, savedCount }: ImportOutcome): void {
    const failure = describeFailure(kind)
    const summary = savedCount > 0 ? t("transfer.stopped", { count: savedCount }) : undefined
    const message = [failure, summary].filter(Boolean).join(" ")
    if (message)
      showNotice({ key: INTERRUPTION_NOTICE_KEY, tone: failure ? "error" : "info", message })
  }

  return useAsyncAction(async (candidates: ImportCandidate[]) => {
    dismissNotice(INTERRUPTION_NOTICE_KEY)
    const outcome = await task.runTask((reportProgress) =>
      saveImport(context, candidates, reportProgress),
    )
    onSaved(candidates.slice(0, outcome.savedCount))
    if (outcome.corruptImageCount > 0) {
      const message = t("transfer.corruptImages", { count: outcome.corruptImageCount })
      showNotice({ key: message, tone: "info", message })
    }
    if (outcome.kind === "ok") {
      showToast(t("transfer.added", { count: outcome.savedCount }))
      if (navigation.isFocused()) navigation.popTo("Home", { screen: "Recipes" })
    } else {
      reportInterruption(outcome)
    }
  })
}
