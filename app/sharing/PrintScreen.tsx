import { ActionRow } from "@/components/ActionRow"
import { ChoiceSheet } from "@/components/ChoiceSheet"
import { MissingRecipeScreen } from "@/components/MissingRecipeScreen"
import { ScaleControl } from "@/components/ScaleControl"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useCookingProgress } from "@/hooks/useCookingProgress"
import { useCategories, useRecipe, useRecipes } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { isInCategory, selectCategories } from "@/kitchen/recipe/category"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { buildCookbookDocument, buildRecipeDocument } from "@/services/sharing/buildDocuments"
import { type ReactElement, useState } from "react"
import { EmptyLibraryScreen } from "./EmptyLibraryScreen"
import { PrintPreview } from "./PrintPreview"

function RecipePrintScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const { scaleFactor } = useCookingProgress(recipe)
  return (
    <PrintPreview
      submitLabel={t("common.print")}
      buildDocument={(options) => buildRecipeDocument([recipe], { ...options, scaleFactor })}
      extraControl={recipe.ingredients.length > 0 && <ScaleControl recipe={recipe} />}
    />
  )
}

function LibraryPrintScreen({ route, navigation }: RouteProps<"Print">): ReactElement {
  const allRecipes = useRecipes()
  const usedCategoryIds = [...new Set(allRecipes.flatMap((recipe) => recipe.categoryIds))]
  const categories = selectCategories(usedCategoryIds, useCategories())
  const [isChoosingScope, setIsChoosingScope] = useState(false)
  if (allRecipes.length === 0) {
    return (
      <EmptyLibraryScreen title={t("sharing.print.title")} heading={t("sharing.print.empty")} />
    )
  }

  const category = categories.find(({ id }) => id === route.params?.categoryId)
  const recipes = allRecipes.filter(
    (recipe) => !category || isInCategory(recipe.categoryIds, category),
  )
  const contents = category
    ? { title: category.name, recipes, categories: [] }
    : { title: t("sharing.page.coverTitle"), recipes, categories }
  const scopeControl = (
    <>
      <ActionRow
        icon="book-outline"
        label={t("sharing.print.scope", { name: category?.name ?? t("navigation.Recipes") })}
        help={t("sharing.print.scopeHelp")}
        onPress={() => setIsChoosingScope(true)}
      />
      {isChoosingScope && (
        <ChoiceSheet
          title={t("sharing.print.scopeTitle")}
          choices={[undefined, ...categories].map((scope) => ({
            label: scope?.name ?? t("navigation.Recipes"),
            icon: scope ? "pricetag-outline" : "book-outline",
            onSelect: () => navigation.replaceParams(scope ? { categoryId: scope.id } : {}),
          }))}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </>
  )
  return (
    <PrintPreview
      submitLabel={t("sharing.print.submitCookbook", { count: recipes.length })}
      buildDocument={(options) => buildCookbookDocument(contents, options)}
      extraControl={categories.length > 0 && scopeControl}
    />
  )
}

export function PrintScreen(props: RouteProps<"Print">): ReactElement {
  const id = props.route.params?.id
  const recipe = useRecipe(id ?? "")
  if (!id) return <LibraryPrintScreen {...props} />
  return recipe ? <RecipePrintScreen recipe={recipe} /> : <MissingRecipeScreen />
}
