import { useAppContext } from "@/hooks/useAppContext"
import { useOfferRestore } from "@/hooks/useOfferRestore"
import type { ProgressTask } from "@/hooks/useProgressTask"
import type { SkipReason, SkippedItem } from "@/kitchen/exchange/parsedRecipe"
import type { FileReadResult } from "@/kitchen/exchange/readFiles"
import type { ReportProgress } from "@/kitchen/text/progress"
import { classifyWriteError } from "@/services/contracts/storage"
import { type ImportCandidate, planImport } from "@/services/transfer/planImport"
import { createLibraryStore } from "@/stores/libraryStore"
import { type ImportSource, createTransferStore } from "@/stores/transferStore"
import { useEffect, useEffectEvent, useState } from "react"

export type RefusalReason = SkipReason | "unreadable" | "storage-full"

export type ImportContents =
  | { kind: "reading" }
  | { kind: "refused"; reason: RefusalReason }
  | { kind: "ok"; candidates: ImportCandidate[]; skipped: SkippedItem[] }

async function readSource(
  { files, createTemporaryFile }: ImportSource,
  reportProgress: ReportProgress,
): Promise<FileReadResult> {
  const { readFiles } = await import("@/services/lazyLogic")
  return readFiles(files, { createTemporaryFile, reportProgress })
}

/** Reads `source`, and passes a backup on to the Restore screen. Remount the caller for another source. */
export function useImportContents(source: ImportSource, task: ProgressTask): ImportContents {
  const { getStore, services } = useAppContext()
  const offerRestore = useOfferRestore()
  const [contents, setContents] = useState<ImportContents>({ kind: "reading" })

  function showResult(result: FileReadResult): void {
    const transferState = getStore(createTransferStore).getState()
    if (transferState.source !== source) return
    if (result.kind === "backup") {
      transferState.takeSource()
      offerRestore({ ...result.source, release: source.release }, "replace")
    } else if (result.kind === "ok") {
      const { recipes } = getStore(createLibraryStore).getState()
      const candidates = planImport(result.items, recipes, services.system.createId)
      setContents({ kind: "ok", candidates, skipped: result.skipped })
    } else {
      setContents(result)
    }
  }

  function showFailure(error: unknown): void {
    const isStorageFull = classifyWriteError(error).kind === "storage-full"
    setContents({ kind: "refused", reason: isStorageFull ? "storage-full" : "unreadable" })
  }

  const startReading = useEffectEvent(() => {
    task
      .runTask((reportProgress) => readSource(source, reportProgress))
      .then(showResult, showFailure)
  })
  useEffect(() => startReading(), [])

  return contents
}
