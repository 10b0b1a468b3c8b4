import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { createLazyComponent } from "@/components/createLazyComponent"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { type ReactElement, useState } from "react"

const EarlierVersionDialog = createLazyComponent(
  async () => (await import("./EarlierVersionDialog")).EarlierVersionDialog,
)

export function EarlierVersionBanner({ recipe }: { recipe: Recipe }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <Banner title={t("recipe.earlier.title")} message={t("recipe.earlier.message")}>
      <Button label={t("recipe.earlier.open")} onPress={() => setIsOpen(true)} />
      {isOpen && <EarlierVersionDialog recipe={recipe} onClose={() => setIsOpen(false)} />}
    </Banner>
  )
}
