import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { Panel, Separator } from "@/components/Panel"
import { Screen } from "@/components/Screen"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import { Fragment, type ReactElement } from "react"
import { View } from "react-native"
import { NewItemField } from "./NewItemField"
import { ShoppingEntryRow } from "./ShoppingEntryRow"
import { ShoppingExportButtons } from "./ShoppingExportButtons"
import { useShoppingList } from "./useShoppingList"

export function ShoppingListScreen(): ReactElement {
  const list = useShoppingList()
  const [clearChecked] = useAsyncAction(list.clearChecked)
  const entries = list.entries ?? []
  const remainingLines = entries.filter((entry) => !entry.isChecked).map((entry) => entry.text)
  const clearButton = remainingLines.length < entries.length && (
    <Button icon="checkmark-done" label={t("shopping.clearChecked")} onPress={clearChecked} />
  )

  return (
    <Screen
      title={t("shopping.title")}
      footer={remainingLines.length > 0 && <ShoppingExportButtons lines={remainingLines} />}
    >
      <NewItemField addItem={list.addItem} />
      {list.entries?.length === 0 && (
        <MessageView
          drawing="basket"
          heading={t("shopping.empty.heading")}
          message={t("shopping.empty.message")}
        />
      )}
      {entries.length > 0 && (
        <Panel heading={t("shopping.remainingCount", { count: remainingLines.length })}>
          <View>
            {entries.map((entry, index) => (
              <Fragment key={entry.itemIds[0]}>
                {index > 0 && <Separator />}
                <ShoppingEntryRow entry={entry} onToggle={list.toggleEntry} />
              </Fragment>
            ))}
          </View>
          {clearButton}
        </Panel>
      )}
    </Screen>
  )
}
