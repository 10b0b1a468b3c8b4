import { useAppStore, useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import type { ProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { saveBackup } from "@/services/backup/saveBackup"
import { createBackupStore } from "@/stores/backupStore"

export function useSaveBackup(task: ProgressTask): () => Promise<void> {
  const services = useServices()
  const recordBackup = useAppStore(createBackupStore, (state) => state.recordBackup)
  const requestConfirmation = useConfirmation()
  const { showNotice, showError, reportWrite } = useNotices()

  function confirmSaved(): Promise<boolean> {
    return requestConfirmation({
      title: t("backup.confirm.title"),
      message: t("backup.confirm.message"),
      confirmLabel: t("backup.confirm.yes"),
      cancelLabel: t("backup.confirm.no"),
    })
  }

  const [runBackup] = useAsyncAction(async () => {
    const result = await task.runTask((reportProgress) => saveBackup(services, reportProgress))
    const { kind, missingImageCount } = result
    if (kind === "too-large") return showError(t("backup.tooLarge"))
    if (kind === "storage-full" || kind === "storage-error") return reportWrite({ kind })
    if (kind === "cancelled" || (kind === "sheet-closed" && !(await confirmSaved()))) return

    await recordBackup()
    if (result.kind === "downloaded") {
      showNotice({ key: "backup", tone: "info", message: t("backup.downloaded", result) })
    }
    if (missingImageCount > 0) showError(t("backup.missingImages", { count: missingImageCount }))
  })
  return runBackup
}
