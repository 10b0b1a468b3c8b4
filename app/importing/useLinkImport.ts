import { useAppContext } from "@/hooks/useAppContext"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import { useOpenEditor } from "@/hooks/useOpenEditor"
import { t } from "@/i18n"
import { findBySourceLink } from "@/kitchen/links/findBySourceLink"
import { parseVideoLink } from "@/kitchen/links/parseVideoLink"
import type { Recipe } from "@/kitchen/recipe/recipe"
import type {
  ImportJob,
  ImportStage,
  LinkImportRequest,
  LinkImportResult,
  VideoPreview,
} from "@/services/importing/importJob"
import { createLibraryStore } from "@/stores/libraryStore"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef, useState } from "react"
import { type BlockedKind, describeFailure } from "./describeFailure"

interface ImportProgress {
  stage: ImportStage
  fraction: number
  preview?: VideoPreview
}

type LinkImportState =
  | { kind: "idle" }
  | ({ kind: "running" } & ImportProgress)
  | { kind: "duplicate"; recipe: Recipe; request: LinkImportRequest }
  | { kind: "blocked"; reason: BlockedKind; content: LinkImportResult }

interface LinkImportControls {
  state: LinkImportState
  startImport(request: LinkImportRequest, options?: { allowsDuplicate: boolean }): Promise<void>
  /** Cancels any running import, and returns to the form. */
  resetImport(): void
}

/** Runs one link import at a time, and opens the Editor on its result. */
export function useLinkImport(): LinkImportControls {
  const { services, getStore } = useAppContext()
  const openEditor = useOpenEditor()
  const requestConfirmation = useConfirmation()
  const { showError } = useNotices()
  const [state, setState] = useState<LinkImportState>({ kind: "idle" })
  const activeController = useRef<AbortController>(undefined)

  const resetImport = useCallback(() => {
    activeController.current?.abort()
    setState({ kind: "idle" })
  }, [])
  // An import that finished under another screen would replace that screen with the Editor.
  useFocusEffect(useCallback(() => resetImport, [resetImport]))

  function createJob(signal: AbortSignal): ImportJob {
    function updateProgress(change: Partial<ImportProgress>): void {
      if (signal.aborted) return
      setState((current) => (current.kind === "running" ? { ...current, ...change } : current))
    }
    return {
      services,
      signal,
      reportProgress: (stage, fraction) => updateProgress({ stage, fraction }),
      reportPreview: (preview) => updateProgress({ preview }),
      confirmModelDownload: () =>
        requestConfirmation({
          title: t("importing.modelDownload.title"),
          message: t("importing.modelDownload.message"),
          confirmLabel: t("importing.modelDownload.confirm"),
          cancelLabel: t("importing.modelDownload.cancel"),
        }),
    }
  }

  function showResult({ failure, ...content }: LinkImportResult): void {
    if (failure?.kind === "cross-origin-blocked" || failure?.kind === "description-withheld") {
      setState({ kind: "blocked", reason: failure.kind, content })
    } else if (failure?.kind !== "cancelled") {
      openEditor({ ...content, message: failure && describeFailure(failure) }, "replace")
    }
  }

  async function startImport(
    request: LinkImportRequest,
    options?: { allowsDuplicate: boolean },
  ): Promise<void> {
    const recipes = options?.allowsDuplicate ? [] : getStore(createLibraryStore).getState().recipes
    const savedRecipe = findBySourceLink(recipes, request.url)
    if (savedRecipe) return setState({ kind: "duplicate", recipe: savedRecipe, request })

    activeController.current?.abort()
    activeController.current = new AbortController()
    const { signal } = activeController.current
    const stage = parseVideoLink(request.url) ? "linkedRecipe" : "page"
    setState({ kind: "running", stage, fraction: 0 })
    try {
      const { importLink } = await import("@/services/lazyLogic")
      const result = await importLink(createJob(signal), request)
      if (signal.aborted) return
      // A short link reveals its target only when it is fetched.
      const targetRecipe = findBySourceLink(recipes, result.draft.sourceUrl)
      if (targetRecipe) setState({ kind: "duplicate", recipe: targetRecipe, request })
      else showResult(result)
    } catch (error) {
      console.error(error)
      showError(t("common.failure.unexpected"))
      resetImport()
    }
  }

  return { state, startImport, resetImport }
}
