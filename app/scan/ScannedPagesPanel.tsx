import { Column } from "@/components/Flex"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import type { ReactElement } from "react"
import { PageButton } from "./viewer/PageButton"

export function ScannedPagesPanel({ pages }: { pages: RecipePage[] }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="heading" headingLevel={2}>
        {t("scan.pages.heading", { count: pages.length })}
      </Text>
      {pages.map(({ id, imageRef }, index) => (
        <PageButton key={id} imageRef={imageRef} pageNumber={index + 1} />
      ))}
    </Column>
  )
}
