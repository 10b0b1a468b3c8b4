import { CheckThisBanner } from "@/components/CheckThisBanner"
import { Row } from "@/components/Flex"
import { FormTextField } from "@/components/FormTextField"
import { Panel, Separator } from "@/components/Panel"
import { t } from "@/i18n"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import { defineStyle, useTheme } from "@/theme"
import type { EditorValues } from "@/validators/editorValues"
import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { View } from "react-native"
import { CategoriesField } from "./CategoriesField"
import { ImageField } from "./ImageField"
import { LineListField } from "./LineListField"

const SHORT_FIELD_NAMES = ["servings", "yieldText", "prepMin", "cookMin", "totalMin"] as const

export function EditorFields({ pages }: { pages: RecipePage[] }): ReactElement {
  const theme = useTheme()
  const { control, getValues, setValue, formState } = useFormContext<EditorValues>()
  const needsReview = useWatch({ control, name: "needsReview" })
  const shortFieldNames = SHORT_FIELD_NAMES.filter(
    (name) => name !== "totalMin" || formState.defaultValues?.totalMin,
  )

  function markReviewed(): void {
    setValue("needsReview", false)
    getValues("ingredients").forEach((line, index) => {
      if (line.isDoubtful) setValue(`ingredients.${index}`, { ...line, isDoubtful: false })
    })
  }

  return (
    <>
      {needsReview && <CheckThisBanner onConfirm={markReviewed} />}
      <Panel gap="lg">
        <FormTextField
          control={control}
          name="title"
          label={t("editor.title")}
          autoCapitalize="words"
        />
        <Row wraps gap="md" style={$shortFields(theme)}>
          {shortFieldNames.map((name) => (
            <View key={name} style={$shortField(theme)}>
              <FormTextField
                control={control}
                name={name}
                label={t(`editor.${name}`)}
                help={name === "yieldText" ? t("editor.yieldHelp") : undefined}
                inputMode={name === "yieldText" ? "text" : "numeric"}
              />
            </View>
          ))}
        </Row>
        <Separator />
        <LineListField name="ingredients" pages={pages} />
        <Separator />
        <LineListField name="steps" pages={pages} />
        <Separator />
        <FormTextField
          control={control}
          name="notes"
          label={t("common.notes")}
          multiline
          style={$notes(theme)}
        />
        <CategoriesField />
        <ImageField />
        <FormTextField
          control={control}
          name="sourceUrl"
          label={t("editor.sourceUrl")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
    </>
  )
}

const $shortFields = defineStyle(() => ({ alignItems: "flex-start" }))

const $shortField = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 136 * textScale,
}))

const $notes = defineStyle(({ controlHeight }) => ({ minHeight: controlHeight * 2 }))
