import { useAppStore, useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import type { ProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import type { FileShareResult } from "@/services/contracts/sharing"
import { createBackupStore } from "@/stores/backupStore"

export function useSaveBackup(task: ProgressTask): () => Promise<void> {
  const services = useServices()
  const recordBackup = useAppStore(createBackupStore, (state) => state.recordBackup)
  const requestConfirmation = useConfirmation()
  const { showNotice, showError } = useNotices()

  /** Resolves to true where the backup has left the app. */
  async function reportResult(result: FileShareResult): Promise<boolean> {
    switch (result.kind) {
      case "downloaded":
        showNotice({ key: "backup", tone: "info", message: t("backup.downloaded", result) })
        return true
      case "sheet-closed":
        return requestConfirmation({
          title: t("backup.confirm.title"),
          message: t("backup.confirm.message"),
          confirmLabel: t("backup.confirm.yes"),
          cancelLabel: t("backup.confirm.no"),
        })
      case "too-large":
        showError(t("backup.tooLarge"))
        return false
      case "storage-full":
      case "storage-error":
        showError(t(`common.failure.${result.kind}`))
        return false
      default:
        return false
    }
  }

  const [runBackup] = useAsyncAction(async () => {
    const { saveBackup } = await import("../sharing/lazyExports")
    const result = await task.runTask((reportProgress) => saveBackup(services, reportProgress))
    if (!(await reportResult(result))) return
    await recordBackup()
    const count = result.missingImageCount
    if (count > 0) showError(t("backup.missingImages", { count }))
  })
  return runBackup
}
