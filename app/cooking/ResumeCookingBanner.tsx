import { ActionRow } from "@/components/ActionRow"
import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { Panel, Separator } from "@/components/Panel"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import { Fragment, type ReactElement } from "react"
import { View } from "react-native"
import { type Dish, useDiscardDish, useDishes } from "./useDishes"

function DishRow({ dish: { recipe, stepIndex, stepCount } }: { dish: Dish }): ReactElement {
  const theme = useTheme()
  const navigation = useAppNavigation()
  const discardDish = useDiscardDish()
  const { id, title } = recipe
  const position = t("cooking.dishes.position", { stepNumber: stepIndex + 1, stepCount })
  return (
    <Row wraps gap="xs">
      <View style={$resume(theme)}>
        <ActionRow
          icon="flame-outline"
          label={t("cooking.dishes.resume", { title })}
          help={stepCount > 0 ? position : undefined}
          onPress={() => navigation.navigate("Cook", { id })}
        />
      </View>
      <Button
        variant="plain"
        label={t("cooking.dishes.discard")}
        aria-label={t("cooking.dishes.discardLabel", { title })}
        onPress={() => discardDish(recipe)}
      />
    </Row>
  )
}

export function ResumeCookingBanner(): ReactElement | null {
  const dishes = useDishes()
  if (dishes.length === 0) return null
  return (
    <Panel gap="xs">
      {dishes.map((dish, index) => (
        <Fragment key={dish.recipe.id}>
          {index > 0 && <Separator />}
          <DishRow dish={dish} />
        </Fragment>
      ))}
    </Panel>
  )
}

const $resume = defineStyle(({ textScale }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 190 * textScale,
}))
