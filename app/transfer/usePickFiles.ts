import { useAppStore, useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { createTransferStore } from "@/stores/transferStore"

/** Returns an action that opens the system's file picker, and then the Import Preview. */
export function usePickFiles(): () => Promise<void> {
  const { filePicker } = useServices()
  const { showError } = useNotices()
  const openFiles = useAppStore(createTransferStore, (state) => state.openFiles)
  const [pickFiles] = useAsyncAction(async () => {
    const result = await filePicker.pickFiles({ allowsMultiple: true })
    if (result.kind === "ok") openFiles(result.files)
    if (result.kind === "unreadable") showError(t("transfer.reasons.unreadable"))
  })
  return pickFiles
}
