import { Button } from "@/components/Button"
import { CardGrid } from "@/components/CardGrid"
import { Column } from "@/components/Flex"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import type { PantryMatch } from "@/kitchen/pantry/rankRecipes"
import type { ReactElement } from "react"
import { PantryControls } from "./PantryControls"
import { PantryEmptyView } from "./PantryEmptyView"
import { PantryMatchCard } from "./PantryMatchCard"
import { usePantryView } from "./usePantryView"

const getMatchKey = (match: PantryMatch): string => match.recipe.id
const renderMatchCard = (match: PantryMatch): ReactElement => <PantryMatchCard match={match} />

export function PantryScreen(): ReactElement {
  const view = usePantryView()
  const navigation = useAppNavigation()
  const { isCompact } = useLayout()
  const shoppingButton = (
    <Button
      variant="plain"
      icon="basket-outline"
      label={t(isCompact ? "library.shopping" : "shopping.title")}
      aria-label={t("shopping.title")}
      onPress={() => navigation.navigate("ShoppingList")}
    />
  )
  return (
    <Screen leading="menu" width="wide" scrolls={false} actions={shoppingButton}>
      <CardGrid
        items={view.matches ?? []}
        getKey={getMatchKey}
        renderCard={renderMatchCard}
        emptyView={<PantryEmptyView view={view} />}
        header={
          <Column gap="sm">
            <ScreenTitle title={t("navigation.Pantry")} />
            {!view.isLibraryEmpty && <PantryControls view={view} />}
          </Column>
        }
      />
    </Screen>
  )
}
