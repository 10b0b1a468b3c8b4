import { ActionRow } from "@/components/ActionRow"
import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { Panel } from "@/components/Panel"
import { useAppContext } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useRecipes } from "@/hooks/useLibrary"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { type Category, isInCategory } from "@/kitchen/recipe/category"
import { deleteRecords } from "@/services/records/recordWrites"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { CategoryNameDialog } from "./CategoryNameDialog"

export function CategoryRow({ category }: { category: Category }): ReactElement {
  const theme = useTheme()
  const { records } = useAppContext()
  const navigation = useAppNavigation()
  const requestConfirmation = useConfirmation()
  const { reportWrite } = useNotices()
  const [isRenaming, setIsRenaming] = useState(false)
  const count = useRecipes().filter((recipe) => isInCategory(recipe.categoryIds, category)).length
  const { id, name, recordIds } = category

  async function deleteCategory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("categories.deleteTitle", { name }),
      message: t("categories.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (isConfirmed) reportWrite(await deleteRecords(records, "category", recordIds))
  }

  return (
    <Panel>
      <Row wraps gap="sm">
        <View style={$name(theme)}>
          <ActionRow
            icon="pricetag-outline"
            label={name}
            help={t("common.recipeCount", { count })}
            onPress={() =>
              navigation.navigate("Home", { screen: "Recipes", params: { filter: id } })
            }
          />
        </View>
        <Button
          icon="create-outline"
          label={t("categories.rename")}
          aria-label={t("categories.renameLabel", { name })}
          onPress={() => setIsRenaming(true)}
          style={$action(theme)}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("common.delete")}
          aria-label={t("categories.deleteLabel", { name })}
          onPress={deleteCategory}
          style={$action(theme)}
        />
      </Row>
      {isRenaming && (
        <CategoryNameDialog category={category} onClose={() => setIsRenaming(false)} />
      )}
    </Panel>
  )
}

const $name = defineStyle(({ textScale }) => ({
  flexGrow: 100,
  flexShrink: 1,
  flexBasis: 300 * textScale,
}))

const $action = defineStyle(() => ({ flexGrow: 1 }))
