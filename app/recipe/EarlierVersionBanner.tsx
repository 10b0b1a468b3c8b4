import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { type ReactElement, useState } from "react"
import { createLazyScreen } from "../navigation/createLazyScreen"

const EarlierVersionDialog = createLazyScreen("EarlierVersionDialog")

export function EarlierVersionBanner({ recipe }: { recipe: Recipe }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <Banner title={t("recipe.earlier.title")} message={t("recipe.earlier.message")}>
      <Button label={t("recipe.earlier.open")} onPress={() => setIsOpen(true)} />
      {isOpen && <EarlierVersionDialog recipe={recipe} onClose={() => setIsOpen(false)} />}
    </Banner>
  )
}
