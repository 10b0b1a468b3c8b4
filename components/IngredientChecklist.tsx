import { useCookingProgress } from "@/hooks/useCookingProgress"
import { type Recipe, listRawIngredients } from "@/kitchen/recipe/recipe"
import { listContentLines } from "@/kitchen/recipe/sections"
import { t } from "@/i18n"
import { Fragment, type ReactElement } from "react"
import { View } from "react-native"
import { CheckboxRow } from "./CheckboxRow"
import { IngredientText } from "./IngredientText"
import { Separator } from "./Panel"
import { SectionHeading } from "./SectionHeading"
import { Text } from "./Text"

/** The recipe's ingredients at the chosen size, with tick boxes. */
export function IngredientChecklist({ recipe }: { recipe: Recipe }): ReactElement {
  const { scaleFactor, isIngredientChecked, toggleIngredient } = useCookingProgress(recipe)
  return (
    <View>
      {listContentLines(listRawIngredients(recipe)).map((line) => {
        const isChecked = isIngredientChecked(line.index)
        return (
          <Fragment key={line.index}>
            {line.index > 0 && !line.startsSection && <Separator />}
            <SectionHeading line={line} />
            <CheckboxRow isChecked={isChecked} onChange={() => toggleIngredient(line.index)}>
              <IngredientText raw={line.text} scaleFactor={scaleFactor} isChecked={isChecked} />
              {recipe.ingredients[line.index].doubtful && (
                <Text variant="bodyBold" color="warning">
                  {t("common.checkThis")}
                </Text>
              )}
            </CheckboxRow>
          </Fragment>
        )
      })}
    </View>
  )
}
