import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import type { PantryView } from "./usePantryView"

export function PantryEmptyView({ view }: { view: PantryView }): ReactElement {
  const navigation = useAppNavigation()
  if (view.isLibraryEmpty) {
    return (
      <MessageView
        drawing="recipeBox"
        heading={t("pantry.noRecipes.heading")}
        message={t("pantry.noRecipes.message")}
      >
        <Button
          variant="primary"
          icon="add"
          label={t("library.empty.add")}
          onPress={() => navigation.navigate("Home", { screen: "Add" })}
        />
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
