import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import { Button } from "./Button"
import { MessageView } from "./MessageView"
import { Screen } from "./Screen"

export function MissingRecipeScreen(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Screen title={t("recipe.missing.title")}>
      <MessageView
        drawing="search"
        heading={t("recipe.missing.heading")}
        message={t("recipe.missing.message")}
      >
        <Button
          variant="primary"
          label={t("recipe.missing.action")}
          onPress={() => navigation.popTo("Home", { screen: "Recipes" })}
        />
      </MessageView>
    </Screen>
  )
}
