import { Chip } from "@/components/Chip"
import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { useCategories } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { type Category, isInCategory } from "@/kitchen/recipe/category"
import type { EditorValues } from "@/validators/editorValues"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { CategoryNameDialog } from "../categories/CategoryNameDialog"

export function CategoriesField(): ReactElement {
  const categories = useCategories()
  const { value: categoryIds, onChange } = useController<EditorValues, "categoryIds">({
    name: "categoryIds",
  }).field
  const [isCreating, setIsCreating] = useState(false)

  function toggleCategory(category: Category): void {
    const otherIds = categoryIds.filter((id) => !category.recordIds.includes(id))
    onChange(isInCategory(categoryIds, category) ? otherIds : [...otherIds, category.id])
  }

  return (
    <Column gap="xs">
      <Text variant="bodyBold">{t("editor.categories")}</Text>
      <Row wraps gap="xs" role="group" aria-label={t("editor.categories")}>
        {categories.map((category) => (
          <Chip
            key={category.id}
            role="checkbox"
            label={category.name}
            isSelected={isInCategory(categoryIds, category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
        <Chip icon="add" label={t("categories.create")} onPress={() => setIsCreating(true)} />
      </Row>
      {isCreating && (
        <CategoryNameDialog
          onCreated={(id) => onChange([...categoryIds, id])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Column>
  )
}
