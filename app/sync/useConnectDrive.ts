import { useAppStore } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { ConnectResult } from "@/services/sync/createSyncEngine"
import { createSyncStore } from "@/stores/syncStore"

const NOTICE_KEY = "connect-drive"

function getFailureMessage({ kind }: ConnectResult): string | undefined {
  switch (kind) {
    case "ok":
    case "cancelled":
      return undefined
    case "scope-denied":
    case "popup-blocked":
    case "play-services-missing":
      return t(`sync.signInFailure.${kind}`)
    case "api-disabled":
    case "storage-full":
      return t(`sync.failure.${kind}`)
    default:
      return t("sync.signInFailure.other")
  }
}

/** Signs in to Google, asks before a change of account, and shows any failure. */
export function useConnectDrive(): [connectDrive: () => Promise<void>, isConnecting: boolean] {
  const engine = useAppStore(createSyncStore, (state) => state.engine)
  const requestConfirmation = useConfirmation()
  const { showNotice, dismissNotice } = useNotices()

  return useAsyncAction(async () => {
    if (!engine) return
    dismissNotice(NOTICE_KEY)
    const result = await engine.connect((previous, next) =>
      requestConfirmation({
        title: t("sync.accountChange.title"),
        message: t("sync.accountChange.message", { previous: previous.email, next: next.email }),
        confirmLabel: t("sync.accountChange.confirm"),
      }),
    )
    const message = getFailureMessage(result)
    if (message) showNotice({ key: NOTICE_KEY, tone: "error", message })
  })
}
