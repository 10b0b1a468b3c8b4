import { Button } from "@/components/Button"
import { ChoiceSheet } from "@/components/ChoiceSheet"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { memo, useState } from "react"
import { useAddChoices } from "../add/useAddChoices"
import { ShoppingListButton } from "./ShoppingListButton"

/** The buttons in the list's top bar. */
export const LibraryActions = memo(function LibraryActions(props: { isLibraryEmpty: boolean }) {
  const { isCompact } = useLayout()
  const addChoices = useAddChoices()
  const [isChoosing, setIsChoosing] = useState(false)
  return (
    <>
      {!isCompact && <ShoppingListButton />}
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
