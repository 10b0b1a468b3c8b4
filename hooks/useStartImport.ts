import { t } from "@/i18n"
import { useCallback } from "react"
import { useOpenWithLink } from "./useLinkHandoff"
import { useNotices } from "./useNotices"
import { useOpenEditor } from "./useOpenEditor"

export interface ImportInput {
  /** A link, a sentence with a link in it, or a whole recipe. */
  text: string
  /** The page or video that `text` was copied from. */
  sourceUrl?: string
  /** The title and description of the video that `text` links to, where the caller has them. */
  title?: string
  description?: string
}

/** Starts the import that suits `input`. With "replace", its screen takes the caller's place. */
export function useStartImport(): (input: ImportInput, mode?: "push" | "replace") => Promise<void> {
  const openEditor = useOpenEditor()
  const openWithLink = useOpenWithLink()
  const { showError } = useNotices()

  return useCallback(
    async ({ text, sourceUrl, title, description }, mode = "push") => {
      const { interpretText } = await import("@/services/lazyLogic")
      const result = interpretText(text, sourceUrl)
      switch (result.kind) {
        case "recipe":
          return openEditor(result.content, mode)
        case "no-recipe":
          return openEditor({ ...result.content, message: t("importing.text.noRecipe") }, mode)
        case "link": {
          const request = { title, description, ...result.request }
          return openWithLink(result.isVideo ? "VideoImport" : "WebImport", request, mode)
        }
        case "too-long":
          return showError(t("importing.text.tooLong"))
      }
    },
    [openEditor, openWithLink, showError],
  )
}
