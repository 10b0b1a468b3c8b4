import { Button } from "@/components/Button"
import { CheckboxRow } from "@/components/CheckboxRow"
import { ChoiceSheet } from "@/components/ChoiceSheet"
import { Column, Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { Panel, Separator } from "@/components/Panel"
import { ReadingColumnList } from "@/components/ReadingColumnList"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { TaskProgress } from "@/components/TaskProgress"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { useCategories } from "@/hooks/useLibrary"
import { useProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { MAX_QUERY_LENGTH } from "@/kitchen/search/searchRecipes"
import { type ReactElement, useState } from "react"
import { Keyboard, type ViewStyle } from "react-native"
import { EmptyLibraryScreen } from "./EmptyLibraryScreen"
import { DEFAULT_SHARE_OPTIONS, ShareOptionSwitches } from "./ShareOptionSwitches"
import { useRecipeSelection } from "./useRecipeSelection"
import { useShareMethods } from "./useShareMethods"

export function ShareChooserScreen(): ReactElement {
  const [query, setQuery] = useState("")
  const [options, setOptions] = useState(DEFAULT_SHARE_OPTIONS)
  const [isChoosingMethod, setIsChoosingMethod] = useState(false)
  const selection = useRecipeSelection(query)
  const { matchingRecipes, selectedRecipes: recipes, isSelected, setSelected } = selection
  const task = useProgressTask()
  const methods = useShareMethods({ ...options, recipes, categories: useCategories() }, task)
  const title = t("sharing.share.chooserTitle")
  if (selection.isLibraryEmpty) {
    return <EmptyLibraryScreen title={title} heading={t("sharing.share.empty")} />
  }

  const areAllSelected = matchingRecipes.every(isSelected)
  const submitLabel = t("sharing.share.submit", { count: recipes.length })
  // During a search the options follow the results, which must fit above the keyboard.
  const optionsPanel = (
    <Panel gap="xxs">
      <ShareOptionSwitches recipes={recipes} options={options} onChange={setOptions} />
    </Panel>
  )
  const header = (
    <Column gap="sm">
      <ScreenTitle title={title} />
      {query === "" && optionsPanel}
      <TextField
        hidesLabel
        surface="page"
        role="searchbox"
        label={t("library.search")}
        placeholder={t("library.search")}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCorrect={false}
      />
      <Row wraps gap="xxs" style={$countRow}>
        <LiveText color="textMuted">
          {matchingRecipes.length > 0
            ? t("common.recipeCount", { count: matchingRecipes.length })
            : t("sharing.share.noMatches")}
        </LiveText>
        {matchingRecipes.length > 0 && (
          <Button
            variant="plain"
            label={t(areAllSelected ? "sharing.share.selectNone" : "sharing.share.selectAll")}
            onPress={() => setSelected(matchingRecipes, !areAllSelected)}
          />
        )}
      </Row>
    </Column>
  )
  const footer =
    task.progress === undefined ? (
      <Button
        grows
        variant="primary"
        icon="share-outline"
        label={submitLabel}
        disabled={recipes.length === 0}
        onPress={() => {
          Keyboard.dismiss()
          setIsChoosingMethod(true)
        }}
      />
    ) : (
      <TaskProgress caption={t("sharing.preparing")} task={task} />
    )

  return (
    <Screen scrolls={false} footer={footer}>
      <ReadingColumnList
        items={matchingRecipes}
        getKey={(recipe) => recipe.id}
        header={header}
        footer={query === "" ? undefined : optionsPanel}
        renderItem={(recipe) => (
          <>
            <Separator />
            <CheckboxRow
              isChecked={isSelected(recipe)}
              onChange={(isChecked) => setSelected([recipe], isChecked)}
            >
              <Text>{recipe.title}</Text>
            </CheckboxRow>
          </>
        )}
      />
      {isChoosingMethod && (
        <ChoiceSheet
          title={submitLabel}
          choices={methods}
          onClose={() => setIsChoosingMethod(false)}
        />
      )}
    </Screen>
  )
}

const $countRow: ViewStyle = { justifyContent: "space-between" }
