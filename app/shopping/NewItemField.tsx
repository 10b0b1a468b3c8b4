import { EntryField } from "@/components/EntryField"
import { showToast } from "@/components/Toasts"
import { t } from "@/i18n"
import { type ReactElement, useState } from "react"
import type { ShoppingListControls } from "./useShoppingList"

export function NewItemField({ addItem }: Pick<ShoppingListControls, "addItem">): ReactElement {
  const [text, setText] = useState("")

  async function submitText(): Promise<void> {
    if (text.trim() === "") return
    // Clearing before the write keeps what is typed during it.
    setText("")
    const isSaved = await addItem(text.trim())
    if (isSaved) showToast(t("shopping.addedItem", { text: text.trim() }))
    else setText((laterText) => text + laterText)
  }

  return (
    <EntryField
      label={t("shopping.fieldLabel")}
      addLabel={t("shopping.addLabel")}
      value={text}
      onChangeText={setText}
      onAdd={submitText}
    />
  )
}
