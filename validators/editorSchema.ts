import { t } from "@/i18n"
import { parseDuration } from "@/kitchen/reading/parseDuration"
import {
  MAX_INGREDIENT_COUNT,
  MAX_RECIPE_TEXT_LENGTH,
  MAX_SERVINGS,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  MIN_SERVINGS,
  isValidServings,
} from "@/kitchen/recipe/limits"
import { getDraftTextLength } from "@/kitchen/recipe/draft"
import { listContentLines } from "@/kitchen/recipe/sections"
import { type ObjectSchema, type Schema, array, boolean, mixed, object, string } from "yup"
import {
  type EditorLine,
  type EditorValues,
  formatEditorLine,
  listFilledLines,
  parseEditorValues,
} from "./editorValues"

const textSchema = string().defined()

const minutesSchema = textSchema.test(
  "minutes",
  t("editor.errors.minutes"),
  (text) => /^\s*0*\s*$/.test(text) || (!/^\s*-/.test(text) && Boolean(parseDuration(text))),
)

function createLinesSchema(maxCount: number, message: string): Schema<EditorLine[]> {
  return mixed<EditorLine[]>()
    .defined()
    .test("count", message, (lines) => {
      return listContentLines(listFilledLines(lines).map(formatEditorLine)).length <= maxCount
    })
}

export const editorSchema: ObjectSchema<EditorValues> = object({
  title: string()
    .trim()
    .required(t("editor.errors.titleRequired"))
    .max(MAX_TITLE_LENGTH, t("editor.errors.titleTooLong", { max: MAX_TITLE_LENGTH })),
  categoryIds: array(textSchema).defined(),
  imageRef: textSchema,
  servings: textSchema.test(
    "servings",
    t("editor.errors.servings", { min: MIN_SERVINGS, max: MAX_SERVINGS }),
    (text) => text.trim() === "" || isValidServings(Number(text)),
  ),
  yieldText: textSchema,
  prepMin: minutesSchema,
  cookMin: minutesSchema,
  totalMin: minutesSchema,
  ingredients: createLinesSchema(
    MAX_INGREDIENT_COUNT,
    t("editor.errors.tooManyIngredients", { max: MAX_INGREDIENT_COUNT }),
  ),
  steps: createLinesSchema(
    MAX_STEP_COUNT,
    t("editor.errors.tooManySteps", { max: MAX_STEP_COUNT }),
  ),
  notes: textSchema.test("length", t("editor.errors.tooLong"), (_notes, { parent }) => {
    return getDraftTextLength(parseEditorValues(parent).draft) <= MAX_RECIPE_TEXT_LENGTH
  }),
  sourceUrl: textSchema,
  needsReview: boolean().defined(),
})
