import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { MessageView } from "@/components/MessageView"
import { Screen } from "@/components/Screen"
import { useCategories } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { type ReactElement, useState } from "react"
import { CategoryNameDialog } from "./CategoryNameDialog"
import { CategoryRow } from "./CategoryRow"

export function CategoriesScreen(): ReactElement {
  const categories = useCategories()
  const [isCreating, setIsCreating] = useState(false)
  return (
    <Screen title={t("navigation.Categories")} leading="menu">
      {categories.length === 0 && (
        <MessageView
          drawing="tags"
          heading={t("categories.empty.heading")}
          message={t("categories.empty.message")}
        />
      )}
      <Button
        variant="primary"
        icon="add"
        label={t("categories.create")}
        onPress={() => setIsCreating(true)}
      />
      <Column>
        {categories.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
      </Column>
      {isCreating && <CategoryNameDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  )
}
