import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { useOfferRestore } from "@/hooks/useOfferRestore"
import { t } from "@/i18n"

/** Opens the file picker, and offers to restore the file that the user picks. */
export function usePickBackup(): () => Promise<void> {
  const { filePicker } = useServices()
  const { showError } = useNotices()
  const offerRestore = useOfferRestore()
  const [pickBackup] = useAsyncAction(async () => {
    const result = await filePicker.pickFiles()
    if (result.kind === "ok") offerRestore(result.files[0], "navigate")
    if (result.kind === "unreadable") showError(t("backup.restore.failure.unreadable"))
  })
  return pickBackup
}
