import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { TextField } from "@/components/TextField"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { MAX_QUERY_LENGTH } from "@/kitchen/search/searchRecipes"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { FilterChips } from "./FilterChips"
import { ShoppingListButton } from "./ShoppingListButton"
import { SortButton } from "./SortButton"
import type { LibraryView } from "./useLibraryView"

/** The search box, filters and list actions above the cards. */
export function LibraryControls({ view }: { view: LibraryView }): ReactElement {
  const theme = useTheme()
  const navigation = useAppNavigation()
  const { isCompact } = useLayout()
  const count = view.recipes.length
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column fills>
          <TextField
            hidesLabel
            surface="page"
            role="searchbox"
            label={t("library.search")}
            placeholder={t(isCompact ? "library.search" : "library.searchPlaceholder")}
            value={view.query}
            onChangeText={view.setQuery}
            maxLength={MAX_QUERY_LENGTH}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Column>
        {view.query !== "" && (
          <Button label={t("library.clearSearch")} onPress={() => view.setQuery("")} />
        )}
      </Row>
      {/* While she types, the results must fit between the field and the keyboard. */}
      {(view.query === "" || view.filter) && <FilterChips view={view} />}
      {view.query === "" ? (
        <Row wraps gap="xxs" style={$actions(theme)}>
          <SortButton />
          {isCompact && <ShoppingListButton />}
          <Row wraps gap="xxs" style={$outputActions(theme)}>
            <Button
              variant="plain"
              icon="share-outline"
              label={t("common.share")}
              onPress={() => navigation.navigate("Share")}
            />
            <Button
              variant="plain"
              icon="print-outline"
              label={t("common.print")}
              onPress={() =>
                navigation.navigate("Print", view.category && { categoryId: view.category.id })
              }
            />
          </Row>
        </Row>
      ) : (
        <LiveText color="textMuted">{t("common.recipeCount", { count })}</LiveText>
      )}
      {view.isApproximate && count > 0 && <Banner message={t("library.approximate")} />}
    </Column>
  )
}

const $actions = defineStyle(({ spacing }) => ({
  justifyContent: "space-between",
  marginHorizontal: -spacing.xs,
  marginVertical: -spacing.xxs,
}))

const $outputActions = defineStyle(() => ({ maxWidth: "100%" }))
