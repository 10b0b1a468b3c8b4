import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import { Button } from "./Button"

export function AddFirstRecipeButton(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Button
      variant="primary"
      icon="add"
      label={t("library.empty.add")}
      onPress={() => navigation.navigate("Home", { screen: "Add" })}
    />
  )
}
