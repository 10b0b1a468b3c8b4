import { Button } from "@/components/Button"
import { ChoiceSheet } from "@/components/ChoiceSheet"
import { useChangeSettings, useSetting } from "@/hooks/useSettings"
import { t } from "@/i18n"
import { SORT_ORDERS } from "@/kitchen/search/sortRecipes"
import { type ReactElement, useState } from "react"

export function SortButton(): ReactElement {
  const sortOrder = useSetting("sortOrder")
  const changeSettings = useChangeSettings()
  const [isChoosing, setIsChoosing] = useState(false)
  const orderName = t(`library.sortOrder.${sortOrder}`)
  return (
    <>
      <Button
        variant="plain"
        icon="swap-vertical"
        label={orderName}
        aria-label={t("library.sortLabel", { order: orderName })}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t("library.sortTitle")}
          choices={SORT_ORDERS.map((order) => ({
            label: t(`library.sortOrder.${order}`),
            icon: order === sortOrder ? "radio-button-on" : "radio-button-off",
            onSelect: () => void changeSettings({ sortOrder: order }),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
