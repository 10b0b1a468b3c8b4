import { AddFirstRecipeButton } from "@/components/AddFirstRecipeButton"
import { MessageView } from "@/components/MessageView"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import type { PantryView } from "./usePantryView"

export function PantryEmptyView({ view }: { view: PantryView }): ReactElement {
  if (view.isLibraryEmpty) {
    return (
      <MessageView
        drawing="recipeBox"
        heading={t("pantry.noRecipes.heading")}
        message={t("pantry.noRecipes.message")}
      >
        <AddFirstRecipeButton />
      </MessageView>
    )
  }
  const state = view.matches && view.items.length > 0 ? "noMatch" : "start"
  return (
    <MessageView
      drawing={state === "start" ? "pantry" : "search"}
      heading={t(`pantry.${state}.heading`)}
      message={t(`pantry.${state}.message`)}
    />
  )
}
