import { useAppContext } from "@/hooks/useAppContext"
import { useRecipe } from "@/hooks/useLibrary"
import { useNotices } from "@/hooks/useNotices"
import { getDraftFromRecipe } from "@/kitchen/recipe/getDraftFromRecipe"
import { type Recipe, listImageRefs } from "@/kitchen/recipe/recipe"
import { attemptWrite } from "@/services/contracts/storage"
import { saveEditedRecipe } from "@/services/records/draftWrites"
import { deleteUnreferencedImages } from "@/services/records/storageCleanup"
import { type EditorSession, createEditorSessionStore } from "@/stores/editorSessionStore"
import { editorSchema } from "@/validators/editorSchema"
import { type EditorValues, createEditorValues, parseEditorValues } from "@/validators/editorValues"
import { yupResolver } from "@hookform/resolvers/yup"
import { useEffect, useRef, useState } from "react"
import { type UseFormReturn, useForm } from "react-hook-form"

export interface EditorSessionControls {
  form: UseFormReturn<EditorValues>
  /** The content that the Editor opened with. */
  session: EditorSession
  hasUnsavedChanges: boolean
  /** Resolves to whether the recipe was saved. A failure is reported and the form is kept. */
  saveValues(values: EditorValues): Promise<boolean>
  closeSession(): Promise<void>
}

function createSession(id: string, recipe: Recipe | undefined): EditorSession {
  if (!recipe) return { id, sourceType: "manual", draft: { title: "", ingredients: [], steps: [] } }
  const { rev: baseRev, sourceType, categoryIds, imageRef, pages } = recipe
  const draft = getDraftFromRecipe(recipe)
  return { id, baseRev, sourceType, categoryIds, imageRef, pages, draft }
}

/** Owns the form, and stores each change so that the work survives the app being killed. */
export function useEditorSession(id: string): EditorSessionControls {
  const context = useAppContext()
  const recipe = useRecipe(id)
  const { reportWrite } = useNotices()
  const [{ sessions, storeSession, removeSession }] = useState(
    context.getStore(createEditorSessionStore).getState,
  )
  const resumedSession = sessions.find((stored) => stored.id === id)
  const [session] = useState(() => resumedSession ?? createSession(id, recipe))
  const [defaultValues] = useState(() => createEditorValues(session))
  const form = useForm<EditorValues>({ defaultValues, resolver: yupResolver(editorSchema) })
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(Boolean(resumedSession))
  const isClosed = useRef(false)

  useEffect(() => {
    const initialContent = JSON.stringify(parseEditorValues(defaultValues))
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isClosed.current) return
        const content = parseEditorValues(values)
        const hasChanges = Boolean(resumedSession) || JSON.stringify(content) !== initialContent
        setHasUnsavedChanges(hasChanges)
        const write = hasChanges ? storeSession({ ...session, ...content }) : removeSession(id)
        void write.then(reportWrite)
      },
    })
  }, [defaultValues, form, id, removeSession, reportWrite, resumedSession, session, storeSession])

  /** Also deletes the images that only the session, or the replaced version, used. */
  async function closeSession(savedImageRefs: string[] = []): Promise<void> {
    isClosed.current = true
    await removeSession(id)
    const candidateRefs = [recipe, session, form.getValues()]
      .flatMap((content) => listImageRefs({ pages: [], ...content }))
      .filter((imageRef) => !savedImageRefs.includes(imageRef))
    if (hasUnsavedChanges)
      void attemptWrite(() => deleteUnreferencedImages(context.services, candidateRefs))
  }

  async function saveValues(values: EditorValues): Promise<boolean> {
    const input = { pages: [], ...session, ...parseEditorValues(values) }
    if (
      hasUnsavedChanges &&
      !reportWrite(await saveEditedRecipe(context, input, session.baseRev))
    ) {
      return false
    }
    await closeSession(listImageRefs(input))
    return true
  }

  return { form, session, hasUnsavedChanges, saveValues, closeSession }
}
