import { showToast } from "@/components/Toasts"
import { useAppContext, useAppStore } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useFocusedValue } from "@/hooks/useFocusedValue"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import { useOpenEditor } from "@/hooks/useOpenEditor"
import { t } from "@/i18n"
import type { Draft } from "@/kitchen/recipe/draft"
import { patchCandidates } from "@/kitchen/scan/batchEdits"
import {
  buildRecipePages,
  hasRecipeText,
  listCandidatePages,
  listPendingCandidates,
} from "@/kitchen/scan/batchQueries"
import type { ScanCandidate, ScanPage } from "@/kitchen/scan/scanBatch"
import { addRecipes } from "@/services/records/draftWrites"
import { appendToRecipe } from "@/services/scan/appendToRecipe"
import type { ScanMode } from "@/services/scan/storedBatch"
import { createEditorSessionStore } from "@/stores/editorSessionStore"
import { useState } from "react"
import { useScan } from "../useScan"

export interface CandidateControls {
  mode: ScanMode
  pages: ScanPage[]
  draft: Draft
  /** Counts the attempts to save without a title. */
  missingTitleCount: number
  /** The Editor holds later changes than `draft`, so only the Editor may save the recipe. */
  hasEditorSession: boolean
  changeDraft(draft: Draft): void
  /** Resolves to whether the recipe was saved. */
  saveRecipe(): Promise<boolean>
  /** Saves only the title and the pages. */
  saveImage(): Promise<boolean>
  openInEditor(): void
  skipRecipe(): Promise<unknown>
  appendToSavedRecipe(recipeId: string): Promise<void>
}

/** The calling component must be keyed by `candidate.id`. */
export function useCandidate(mode: ScanMode, candidate: ScanCandidate): CandidateControls {
  const { id } = candidate
  const context = useAppContext()
  const navigation = useAppNavigation()
  const openEditor = useOpenEditor()
  const { reportWrite } = useNotices()
  const requestConfirmation = useConfirmation()
  const { batch, recognitions, updateBatch } = useScan(mode)
  const editorSessions = useAppStore(createEditorSessionStore, (state) => state.sessions)
  const hasEditorSession = useFocusedValue(editorSessions.some((session) => session.id === id))
  const [missingTitleCount, setMissingTitleCount] = useState(0)
  // Held until it is stored, so that typing does not wait for storage and outlives a failed write.
  const [unstoredDraft, setUnstoredDraft] = useState<Draft>()

  const draft = unstoredDraft ?? candidate.draft
  const pages = listCandidatePages(batch, candidate)
  const recipeInput = {
    id,
    draft,
    pages: buildRecipePages(pages, recognitions),
    sourceType: mode === "photo" ? "photo" : "scan",
  } as const

  function patchCandidate(changes: Partial<ScanCandidate>): Promise<boolean> {
    return updateBatch((current) => patchCandidates(current, [id], changes))
  }

  function validateTitle(): boolean {
    const hasTitle = draft.title.trim() !== ""
    if (!hasTitle) setMissingTitleCount(missingTitleCount + 1)
    return hasTitle
  }

  async function addToLibrary(savedDraft: Draft): Promise<boolean> {
    const isSaved = reportWrite(await addRecipes(context, [{ ...recipeInput, draft: savedDraft }]))
    if (isSaved) showToast(t("editor.saved"))
    return isSaved
  }

  return {
    mode,
    pages,
    draft,
    missingTitleCount,
    hasEditorSession,
    async changeDraft(changedDraft) {
      setUnstoredDraft(changedDraft)
      if (!(await patchCandidate({ draft: changedDraft }))) return
      setUnstoredDraft((latest) => (latest === changedDraft ? undefined : latest))
    },
    saveRecipe: async () => validateTitle() && addToLibrary(draft),
    async saveImage() {
      if (!validateTitle()) return false
      const request = t("scan.candidate.imageOnlyRequest", { returnObjects: true })
      if (hasRecipeText(draft) && !(await requestConfirmation(request))) return false
      return addToLibrary({ title: draft.title, ingredients: [], steps: [] })
    },
    openInEditor() {
      if (!navigation.isFocused()) return
      const returnsToOpener = mode === "stack" || listPendingCandidates(batch).length > 1
      if (hasEditorSession) navigation.push("Editor", { id })
      else openEditor({ ...recipeInput, returnsToOpener })
    },
    skipRecipe: () => patchCandidate({ decision: "skipped" }),
    async appendToSavedRecipe(recipeId) {
      const result = await appendToRecipe(context.records, recipeId, draft, recipeInput.pages)
      if (!reportWrite(result)) return
      showToast(t("editor.saved"))
      await patchCandidate({ decision: "appended" })
    },
  }
}
