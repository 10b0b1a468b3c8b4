import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FieldError } from "@/components/FieldError"
import { showToast } from "@/components/Toasts"
import { type RouteProps, useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { t } from "@/i18n"
import type { EditorValues } from "@/validators/editorValues"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { View, type ViewStyle } from "react-native"
import { EditorFields } from "./EditorFields"
import { EditorLayout } from "./EditorLayout"
import { PasteRecipeButton } from "./PasteRecipeButton"
import { useEditorSession } from "./useEditorSession"

function Editor({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation()
  const { form, session, hasUnsavedChanges, saveValues, closeSession } = useEditorSession(id)
  const { pages = [], message } = session
  const isNew = !session.baseRev
  const releaseGuard = useLeaveGuard(
    hasUnsavedChanges,
    {
      title: t("editor.discard.title"),
      message: t("editor.discard.message"),
      confirmLabel: t("editor.discard.confirm"),
      cancelLabel: t("editor.discard.cancel"),
      isDestructive: true,
    },
    closeSession,
  )

  async function saveAndLeave(values: EditorValues): Promise<void> {
    if (!navigation.isFocused() || !(await saveValues(values))) return
    releaseGuard()
    showToast(t("editor.saved"))
    if (isNew && !session.returnsToOpener) navigation.replace("Recipe", { id })
    else navigation.goBack()
  }
  const [submitForm] = useAsyncAction(() => form.handleSubmit(saveAndLeave)())

  const { errors, isDirty } = form.formState
  function closeIfUntouched(): void {
    if (isDirty || !message) return
    releaseGuard()
    void closeSession()
  }

  return (
    <EditorLayout
      title={t(isNew ? "editor.newTitle" : "editor.editTitle")}
      pages={pages}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <View style={$errorSummary}>
              <FieldError message={t("editor.errors.summary")} />
            </View>
          )}
          <Button grows label={t("common.cancel")} onPress={navigation.goBack} />
          <Button
            grows
            variant="primary"
            icon="checkmark"
            label={t("common.save")}
            onPress={submitForm}
          />
        </>
      }
    >
      {message ? <Banner message={message} /> : null}
      <PasteRecipeButton session={session} onBeforeLeave={closeIfUntouched} />
      <FormProvider {...form}>
        <EditorFields pages={pages} />
      </FormProvider>
    </EditorLayout>
  )
}

export function EditorScreen({ route }: RouteProps<"Editor">): ReactElement {
  return <Editor key={route.params.id} id={route.params.id} />
}

const $errorSummary: ViewStyle = { width: "100%" }
