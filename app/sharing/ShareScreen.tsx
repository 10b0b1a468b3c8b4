import { ActionRow } from "@/components/ActionRow"
import { Row } from "@/components/Flex"
import { MissingRecipeScreen } from "@/components/MissingRecipeScreen"
import { Panel, Separator } from "@/components/Panel"
import { RecipeCover } from "@/components/RecipeCover"
import { Screen } from "@/components/Screen"
import { TaskProgress } from "@/components/TaskProgress"
import { Text } from "@/components/Text"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { useCategories, useRecipe } from "@/hooks/useLibrary"
import { useProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { Fragment, type ReactElement, useState } from "react"
import { ShareChooserScreen } from "./ShareChooserScreen"
import { DEFAULT_SHARE_OPTIONS, ShareOptionSwitches } from "./ShareOptionSwitches"
import { useShareMethods } from "./useShareMethods"

const COVER_SIZE = 64

function ShareRecipeScreen({ id }: { id: string }): ReactElement {
  const recipe = useRecipe(id)
  const recipes = recipe ? [recipe] : []
  const { isCompact } = useLayout()
  const [options, setOptions] = useState(DEFAULT_SHARE_OPTIONS)
  const task = useProgressTask()
  const methods = useShareMethods({ ...options, recipes, categories: useCategories() }, task)
  if (!recipe) return <MissingRecipeScreen />

  return (
    <Screen
      title={t("sharing.share.title")}
      footer={
        task.progress !== undefined && <TaskProgress caption={t("sharing.preparing")} task={task} />
      }
    >
      <Panel gap="xs">
        <Row>
          {!isCompact && <RecipeCover recipe={recipe} width={COVER_SIZE} height={COVER_SIZE} />}
          <Text variant="heading" headingLevel={2}>
            {recipe.title}
          </Text>
        </Row>
        <Separator />
        <ShareOptionSwitches recipes={recipes} options={options} onChange={setOptions} />
      </Panel>
      <Panel gap="sm">
        {methods.map(({ onSelect, ...row }, index) => (
          <Fragment key={row.label}>
            {index > 0 && <Separator />}
            <ActionRow {...row} onPress={onSelect} />
          </Fragment>
        ))}
      </Panel>
    </Screen>
  )
}

export function ShareScreen({ route }: RouteProps<"Share">): ReactElement {
  const id = route.params?.id
  return id ? <ShareRecipeScreen id={id} /> : <ShareChooserScreen />
}
