import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { RecipeCover } from "@/components/RecipeCover"
import { RecipeLabels } from "@/components/RecipeLabels"
import { ScreenTitle } from "@/components/ScreenTitle"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import type { ReactElement } from "react"
import { SourceLink } from "./SourceLink"

const ACTIONS = [
  { route: "Editor", icon: "create-outline", labelKey: "common.edit" },
  { route: "Share", icon: "share-outline", labelKey: "common.share" },
  { route: "Print", icon: "print-outline", labelKey: "common.print" },
] as const

export function RecipeHeader({ recipe }: { recipe: Recipe }): ReactElement {
  const navigation = useAppNavigation()
  const { isWide } = useLayout()
  const Container = isWide ? Row : Column
  return (
    <Container gap={isWide ? "xl" : "md"}>
      <RecipeCover
        recipe={recipe}
        imageSize="full"
        width={isWide ? 320 : "100%"}
        height={isWide || recipe.imageRef ? 240 : 168}
      />
      <Column fills={isWide} gap="sm">
        <ScreenTitle title={recipe.title} />
        <RecipeLabels recipe={recipe} />
        {recipe.sourceUrl ? <SourceLink sourceUrl={recipe.sourceUrl} /> : null}
        <Row wraps gap="xs">
          {ACTIONS.map(({ route, icon, labelKey }) => (
            <Button
              key={route}
              grows={!isWide}
              icon={icon}
              label={t(labelKey)}
              onPress={() => navigation.navigate(route, { id: recipe.id })}
            />
          ))}
        </Row>
      </Column>
    </Container>
  )
}
