import { CardGrid } from "@/components/CardGrid"
import { Column } from "@/components/Flex"
import { RecipeCard } from "@/components/RecipeCard"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import type { ReactElement } from "react"
import { ResumeCookingBanner } from "../cooking/ResumeCookingBanner"
import { UnfinishedEditBanners } from "../editor/UnfinishedEditBanners"
import { ResumeScanBanner } from "../scan/ResumeScanBanner"
import { SyncAttentionBanner } from "../sync/SyncFailureBanner"
import { LibraryActions } from "./LibraryActions"
import { LibraryControls } from "./LibraryControls"
import { LibraryEmptyView } from "./LibraryEmptyView"
import { useLibraryView } from "./useLibraryView"

const getRecipeKey = (recipe: Recipe): string => recipe.id
const renderRecipeCard = (recipe: Recipe): ReactElement => <RecipeCard recipe={recipe} />

export function LibraryScreen(): ReactElement {
  const view = useLibraryView()
  return (
    <Screen
      leading="menu"
      width="wide"
      scrolls={false}
      actions={<LibraryActions isLibraryEmpty={view.isLibraryEmpty} />}
    >
      <CardGrid
        items={view.recipes}
        getKey={getRecipeKey}
        renderCard={renderRecipeCard}
        emptyView={view.isComplete ? <LibraryEmptyView view={view} /> : undefined}
        header={
          <Column gap="sm">
            <ScreenTitle title={t("navigation.Recipes")} />
            <ResumeCookingBanner />
            <UnfinishedEditBanners />
            <ResumeScanBanner />
            <SyncAttentionBanner />
            {!view.isLibraryEmpty && <LibraryControls view={view} />}
          </Column>
        }
      />
    </Screen>
  )
}
