import { Button } from "@/components/Button"
import { Dialog } from "@/components/Dialog"
import { Row } from "@/components/Flex"
import { FormTextField } from "@/components/FormTextField"
import { useAppContext } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useCategories } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import type { Category } from "@/kitchen/recipe/category"
import { attemptWrite } from "@/services/contracts/storage"
import { ensureCategories } from "@/services/records/categoryWrites"
import { patchRecords } from "@/services/records/recordWrites"
import { createCategorySchema } from "@/validators/categorySchema"
import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

interface CategoryNameDialogProps {
  /** The category to rename. Without it the dialog creates one. */
  category?: Category
  onCreated?: (id: string) => void
  onClose: () => void
}

export function CategoryNameDialog(props: CategoryNameDialogProps): ReactElement {
  const { category, onCreated, onClose } = props
  const context = useAppContext()
  const otherCategories = useCategories().filter(({ id }) => id !== category?.id)
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: category?.name ?? "" },
    resolver: yupResolver(createCategorySchema(otherCategories.map(({ name }) => name))),
  })

  async function createCategory(name: string): Promise<void> {
    const [id] = (await ensureCategories(context, [name])).values()
    onCreated?.(id)
  }

  async function saveName({ name }: { name: string }): Promise<void> {
    const result = category
      ? await patchRecords(context.records, "category", category.recordIds, {
          name,
          isFromSamples: false,
        })
      : await attemptWrite(() => createCategory(name))
    if (result.kind === "ok") onClose()
    else setError("name", { message: t(`common.failure.${result.kind}`) })
  }
  const [submitForm] = useAsyncAction(() => handleSubmit(saveName)())

  return (
    <Dialog title={t(category ? "categories.renameTitle" : "categories.create")} onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t("categories.name")}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Row wraps>
        <Button grows label={t("common.cancel")} onPress={onClose} />
        <Button grows variant="primary" label={t("common.save")} onPress={submitForm} />
      </Row>
    </Dialog>
  )
}
