import { Button } from "@/components/Button"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import type { ReactElement } from "react"

export function ShoppingListButton(): ReactElement {
  const navigation = useAppNavigation()
  const { hasSidebar } = useLayout()
  return (
    <Button
      variant="plain"
      icon={hasSidebar ? "basket-outline" : undefined}
      label={t(hasSidebar ? "library.shoppingList" : "library.shopping")}
      aria-label={t("library.shoppingList")}
      onPress={() => navigation.navigate("ShoppingList")}
    />
  )
}
