import { AddFirstRecipeButton } from "@/components/AddFirstRecipeButton"
import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useSampleRecipes } from "@/hooks/useSampleRecipes"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import type { LibraryView } from "./useLibraryView"

export function LibraryEmptyView({ view }: { view: LibraryView }): ReactElement {
  const [loadSamples, isLoading] = useAsyncAction(useSampleRecipes().loadSamples)

  function resetView(): void {
    view.setQuery("")
    view.setFilter(undefined)
  }

  if (!view.isLibraryEmpty) {
    return (
      <MessageView
        drawing="search"
        heading={t("library.noMatch.heading")}
        message={t(view.query ? "library.noMatch.message" : "library.noMatch.emptyCategory")}
      >
        <Button label={t("library.noMatch.reset")} onPress={resetView} />
      </MessageView>
    )
  }
  return (
    <MessageView
      drawing="recipeBox"
      heading={t("library.empty.heading")}
      message={t("library.empty.message")}
    >
      <AddFirstRecipeButton />
      <Button label={t("library.samples.load")} disabled={isLoading} onPress={loadSamples} />
    </MessageView>
  )
}
