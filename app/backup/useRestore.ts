import { useAppContext } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import type { ProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import type { Backup, BackupOpenResult } from "@/kitchen/exchange/backup/openBackup"
import { type RestoreSummary, restoreBackup } from "@/services/backup/restoreBackup"
import type { OpenedFile } from "@/services/contracts/transfer"
import { useEffect, useState } from "react"

type RestoreState =
  | BackupOpenResult
  | { kind: "opening" }
  | { kind: "unreadable" }
  | { kind: "restored"; summary: RestoreSummary }

/** Opens `file` as a backup. Remount the caller for another file. */
export function useRestore(
  file: OpenedFile,
  task: ProgressTask,
): [state: RestoreState, runRestore: (backup: Backup) => Promise<void>] {
  const context = useAppContext()
  const { showNotice, reportWrite } = useNotices()
  const [state, setState] = useState<RestoreState>({ kind: "opening" })

  useEffect(() => {
    import("@/services/lazyLogic")
      .then(({ openBackup }) => openBackup(file))
      .then(setState, () => setState({ kind: "unreadable" }))
  }, [file])

  const [runRestore] = useAsyncAction(async (backup: Backup) => {
    const result = await task.runTask((reportProgress) =>
      restoreBackup(context, backup, reportProgress),
    )
    if (result.kind === "ok") setState({ kind: "restored", summary: result.summary })
    else if (result.kind !== "cancelled") reportWrite(result)
    else showNotice({ key: "backup", tone: "info", message: t("backup.restore.stopped") })
  })

  return [state, runRestore]
}
