import { Button } from "@/components/Button"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useOpenWithLink } from "@/hooks/useLinkHandoff"
import { t } from "@/i18n"
import type { EditorSession } from "@/stores/editorSessionStore"
import type { ReactElement } from "react"

interface PasteRecipeButtonProps {
  session: EditorSession
  onBeforeLeave: () => void
}

/** Offered where the Editor opened with no recipe in it. A failed import's link is carried along. */
export function PasteRecipeButton(props: PasteRecipeButtonProps): ReactElement | null {
  const { baseRev, draft, pages = [] } = props.session
  const navigation = useAppNavigation()
  const openWithLink = useOpenWithLink()
  const hasContent = pages.length + draft.ingredients.length + draft.steps.length > 0 || draft.notes
  if (baseRev || hasContent) return null

  function openPasteScreen(): void {
    props.onBeforeLeave()
    if (draft.sourceUrl) openWithLink("PasteText", { url: draft.sourceUrl }, "replace")
    else navigation.replace("PasteText")
  }

  return (
    <Button icon="clipboard-outline" label={t("editor.pasteWhole")} onPress={openPasteScreen} />
  )
}
