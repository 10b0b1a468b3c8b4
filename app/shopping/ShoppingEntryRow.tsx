import { CheckboxRow } from "@/components/CheckboxRow"
import { IngredientText } from "@/components/IngredientText"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { ShoppingEntry } from "@/kitchen/shopping/shoppingList"
import type { ReactElement } from "react"

interface ShoppingEntryRowProps {
  entry: ShoppingEntry
  onToggle: (entry: ShoppingEntry) => void
}

export function ShoppingEntryRow({ entry, onToggle }: ShoppingEntryRowProps): ReactElement {
  const { text, isChecked, recipeTitles } = entry
  return (
    <CheckboxRow isChecked={isChecked} onChange={() => onToggle(entry)}>
      <IngredientText raw={text} scaleFactor={1} isChecked={isChecked} />
      {recipeTitles.length > 0 && (
        <Text variant="small" color="textMuted">
          {t("shopping.recipeTitles", { titles: recipeTitles.join(", ") })}
        </Text>
      )}
    </CheckboxRow>
  )
}
