import { t } from "@/i18n"
import type { ReactElement } from "react"
import { Banner } from "./Banner"
import { Button } from "./Button"

export function CheckThisBanner({ onConfirm }: { onConfirm: () => void }): ReactElement {
  return (
    <Banner tone="warning" title={t("common.checkThis")} message={t("recipe.review.message")}>
      <Button icon="checkmark" label={t("recipe.review.confirm")} onPress={onConfirm} />
    </Banner>
  )
}
