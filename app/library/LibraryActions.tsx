import { Button } from "@/components/Button"
import { ChoiceSheet } from "@/components/ChoiceSheet"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { memo, useState } from "react"
import { useAddChoices } from "../add/useAddChoices"

/** The buttons in the list's top bar. */
export const LibraryActions = memo(function LibraryActions(props: { isLibraryEmpty: boolean }) {
  const navigation = useAppNavigation()
  const { hasSidebar } = useLayout()
  const addChoices = useAddChoices()
  const [isChoosing, setIsChoosing] = useState(false)
  return (
    <>
      <Button
        variant="plain"
        icon={hasSidebar ? "basket-outline" : undefined}
        label={t(hasSidebar ? "library.shoppingList" : "library.shopping")}
        aria-label={t("library.shoppingList")}
        onPress={() => navigation.navigate("ShoppingList")}
      />
      <Button
        variant={props.isLibraryEmpty ? "secondary" : "primary"}
        icon="add"
        label={t("navigation.Add")}
        aria-label={t("add.title")}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t("add.title")}
          choices={addChoices}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
})
