import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { EntryField } from "@/components/EntryField"
import { Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { useAppStore } from "@/hooks/useAppContext"
import { useLayout } from "@/hooks/useLayout"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { splitPantryInput } from "@/kitchen/pantry/pantryItems"
import { createPantryStore } from "@/stores/pantryStore"
import { type ReactElement, useState } from "react"
import type { ViewStyle } from "react-native"
import type { PantryView } from "./usePantryView"

const NARROW_SUGGESTION_COUNT = 3
const WIDE_SUGGESTION_COUNT = 5

export function PantryControls({ view }: { view: PantryView }): ReactElement {
  const { items, matches } = view
  const addItems = useAppStore(createPantryStore, (state) => state.addItems)
  const removeItems = useAppStore(createPantryStore, (state) => state.removeItems)
  const { showUndo } = useNotices()
  const { isWide, isCompact } = useLayout()
  const [query, setQuery] = useState("")

  function changeQuery(text: string): void {
    const { items: endedItems, remainder } = splitPantryInput(text)
    if (endedItems.length > 0) addItems(endedItems)
    setQuery(remainder)
  }

  function addItem(item: string): void {
    addItems([item])
    setQuery("")
  }

  function clearItems(): void {
    removeItems(items)
    showUndo(t("pantry.cleared"), () => addItems(items))
  }

  const itemChips = items.map((item) => (
    <Chip
      key={`item ${item}`}
      isSelected
      role="checkbox"
      label={item}
      onPress={() => removeItems([item])}
    />
  ))
  const suggestionChips = view
    .listSuggestions(query, isWide ? WIDE_SUGGESTION_COUNT : NARROW_SUGGESTION_COUNT)
    .map((name) => (
      <Chip
        key={`suggestion ${name}`}
        icon="add"
        label={name}
        aria-label={t("pantry.suggestionLabel", { name })}
        onPress={() => addItem(name)}
      />
    ))

  return (
    <>
      <EntryField
        label={t("pantry.fieldLabel")}
        placeholder={items.length === 0 && !isCompact ? t("pantry.placeholder") : undefined}
        addLabel={t("pantry.addLabel")}
        autoCapitalize="none"
        value={query}
        onChangeText={changeQuery}
        onAdd={() => addItem(query)}
      />
      <Row wraps gap="xs">
        {/* During typing the suggestions come first, where the keyboard cannot cover them. */}
        {query ? [...suggestionChips, ...itemChips] : [...itemChips, ...suggestionChips]}
      </Row>
      {items.length > 0 && matches && (
        <Row wraps gap="xxs" style={$summary}>
          <LiveText color="textMuted">{t("pantry.matchCount", { count: matches.length })}</LiveText>
          <Button variant="plain" label={t("pantry.clear")} onPress={clearItems} />
        </Row>
      )}
    </>
  )
}

const $summary: ViewStyle = { justifyContent: "space-between" }
