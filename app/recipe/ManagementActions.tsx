import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { useAppContext } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useLayout } from "@/hooks/useLayout"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import { useOpenEditor } from "@/hooks/useOpenEditor"
import { t } from "@/i18n"
import { getDraftFromRecipe } from "@/kitchen/recipe/getDraftFromRecipe"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { restoreRecipe } from "@/services/records/recipeWrites"
import { deleteRecords } from "@/services/records/recordWrites"
import { TRASH_RETENTION_DAYS } from "@/services/records/trash"
import type { ReactElement } from "react"

/** "Make a copy" and Delete, at the foot of the recipe. */
export function ManagementActions({ recipe }: { recipe: Recipe }): ReactElement {
  const context = useAppContext()
  const navigation = useAppNavigation()
  const openEditor = useOpenEditor()
  const requestConfirmation = useConfirmation()
  const { reportWrite, showUndo } = useNotices()
  const { isWide } = useLayout()
  const { id, title, categoryIds, imageRef, pages, sourceType } = recipe

  function copyRecipe(): void {
    const draft = { ...getDraftFromRecipe(recipe), title: t("recipe.copyTitle", { title }) }
    openEditor({ draft, categoryIds, imageRef, pages, sourceType })
  }

  const [deleteRecipe] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("recipe.deleteTitle"),
      message: t("recipe.deleteMessage", { title, days: TRASH_RETENTION_DAYS }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed || !reportWrite(await deleteRecords(context.records, "recipe", [id]))) return
    navigation.goBack()
    showUndo(t("recipe.deleted", { title }), () => restoreRecipe(context, id).then(reportWrite))
  })

  return (
    <Row wraps>
      <Button grows={!isWide} icon="copy-outline" label={t("recipe.copy")} onPress={copyRecipe} />
      <Button
        grows={!isWide}
        variant="danger"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={deleteRecipe}
      />
    </Row>
  )
}
