import type { Choice } from "@/components/choiceSheetProps"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import type { ProgressTask } from "@/hooks/useProgressTask"
import { SHARE_NOTICE_KEY, useShareText } from "@/hooks/useShareText"
import { t } from "@/i18n"
import type { ShareSelection } from "@/kitchen/exchange/bundle/writeBundle"
import type { FileShareResult } from "@/services/contracts/sharing"
import { buildMessageText, shareBundle, shareReadablePages } from "@/services/sharing/shareRecipes"
import { useEffect } from "react"

/** The three ways to send `selection`. Only one runs at a time. */
export function useShareMethods(
  selection: ShareSelection,
  task: ProgressTask,
): (Choice & { help: string })[] {
  const services = useServices()
  const shareText = useShareText()
  const { showNotice, dismissNotice } = useNotices()
  const key = SHARE_NOTICE_KEY

  // A file that waits behind "Send it" must not be sent after what it should hold has changed.
  useEffect(
    () => () => dismissNotice(key),
    [
      dismissNotice,
      key,
      selection.includesNotes,
      selection.includesPages,
      selection.recipes.length,
    ],
  )

  function reportResult(result: FileShareResult): void {
    switch (result.kind) {
      case "downloaded":
        return showNotice({ key, tone: "info", message: t("sharing.outcome.downloaded", result) })
      case "needs-gesture": {
        const onPress = (): void => void result.retry().then(reportResult)
        const action = { label: t("sharing.outcome.send"), onPress }
        return showNotice({ key, tone: "info", message: t("sharing.outcome.ready"), action })
      }
      case "too-large":
        return showNotice({ key, tone: "error", message: t("sharing.outcome.tooLarge") })
      case "storage-full":
        return showNotice({ key, tone: "error", message: t("sharing.outcome.storageFull") })
      case "storage-error":
        return showNotice({ key, tone: "error", message: t("sharing.outcome.failed") })
    }
  }

  const [runMethod] = useAsyncAction(async (method: "document" | "bundle" | "text") => {
    dismissNotice(key)
    if (method === "text") {
      const text = buildMessageText(selection)
      return text === undefined ? reportResult({ kind: "too-large" }) : shareText(text)
    }
    const shareFile = method === "bundle" ? shareBundle : shareReadablePages
    reportResult(
      await task.runTask((reportProgress) => shareFile(services, selection, reportProgress)),
    )
  })

  return [
    {
      icon: "document-text-outline",
      label: t("sharing.share.document"),
      help: t(`sharing.share.documentHelp.${services.sharing.documentFormat}`),
      onSelect: () => runMethod("document"),
    },
    {
      icon: "gift-outline",
      label: t("sharing.share.bundle"),
      help: t("sharing.share.bundleHelp"),
      onSelect: () => runMethod("bundle"),
    },
    {
      icon: "chatbubble-outline",
      label: t("sharing.share.text"),
      help: t("sharing.share.textHelp"),
      onSelect: () => runMethod("text"),
    },
  ]
}
