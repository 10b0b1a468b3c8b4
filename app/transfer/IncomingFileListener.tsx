import { useAppStore, useServices } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { createTransferStore } from "@/stores/transferStore"
import { useEffect } from "react"

/** Receives files from the system, and shows the Import Preview whenever files are opened. */
export function IncomingFileListener(): null {
  const { incomingFiles } = useServices()
  const navigation = useAppNavigation()
  const { showError } = useNotices()
  const openFiles = useAppStore(createTransferStore, (state) => state.openFiles)
  const source = useAppStore(createTransferStore, (state) => state.source)

  useEffect(
    () =>
      incomingFiles.subscribeToFiles((result) => {
        if (result.kind === "ok") openFiles(result.files)
        else if (result.kind === "too-large") showError(t("transfer.refusal.tooBig"))
        else showError(t("transfer.reasons.unreadable"))
      }),
    [incomingFiles, openFiles, showError],
  )

  useEffect(() => {
    if (source) navigation.navigate("ImportPreview", undefined, { pop: true })
  }, [navigation, source])

  return null
}
