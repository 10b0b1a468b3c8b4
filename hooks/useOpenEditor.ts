import { fitDraftToLimits } from "@/kitchen/recipe/draft"
import { type EditorSession, createEditorSessionStore } from "@/stores/editorSessionStore"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { useAppStore, useServices } from "./useAppContext"

export type EditorContent = Omit<EditorSession, "id" | "baseRev"> & { id?: string }

/** Every import ends here. With "replace", the Editor takes the place of the calling screen. */
export function useOpenEditor(): (content: EditorContent, mode?: "push" | "replace") => void {
  const navigation = useNavigation()
  const { system } = useServices()
  const storeSession = useAppStore(createEditorSessionStore, (state) => state.storeSession)

  return useCallback(
    (content, mode = "push") => {
      const id = content.id ?? system.createId()
      // The session is in memory at once. If storage is full, the Editor's own writes report it.
      void storeSession({ ...content, id, draft: fitDraftToLimits(content.draft) })
      navigation.dispatch(StackActions[mode]("Editor", { id }))
    },
    [navigation, storeSession, system],
  )
}
