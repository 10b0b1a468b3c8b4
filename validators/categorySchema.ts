import { t } from "@/i18n"
import {
  MAX_CATEGORY_NAME_LENGTH,
  getCategoryKey,
  normalizeCategoryName,
} from "@/kitchen/recipe/category"
import { type ObjectSchema, object, string } from "yup"

export function createCategorySchema(takenNames: string[]): ObjectSchema<{ name: string }> {
  const takenKeys = takenNames.map(getCategoryKey)
  return object({
    name: string()
      .transform((name: string) => normalizeCategoryName(name))
      .required(t("categories.errors.required"))
      .max(
        MAX_CATEGORY_NAME_LENGTH,
        t("categories.errors.tooLong", { max: MAX_CATEGORY_NAME_LENGTH }),
      )
      .test("unique", t("categories.errors.duplicate"), (name) => {
        return !takenKeys.includes(getCategoryKey(name))
      }),
  })
}
