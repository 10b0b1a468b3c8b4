import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { Screen } from "@/components/Screen"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ReactElement } from "react"

export function EmptyLibraryScreen(props: { title: string; heading: string }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Screen title={props.title}>
      <MessageView drawing="recipeBox" heading={props.heading} message={t("sharing.emptyMessage")}>
        <Button
          variant="primary"
          label={t("add.title")}
          onPress={() => navigation.popTo("Home", { screen: "Add" })}
        />
      </MessageView>
    </Screen>
  )
}
