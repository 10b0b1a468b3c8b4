import { Chip } from "@/components/Chip"
import { Row } from "@/components/Flex"
import { useLayout } from "@/hooks/useLayout"
import { useCategories } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import { FAVORITES_FILTER, type LibraryView } from "./useLibraryView"

/** The content width, at the standard text size, that each chip of the collapsed list needs. */
const WIDTH_PER_CHIP = 95

export function FilterChips({ view }: { view: LibraryView }): ReactElement | null {
  const categories = useCategories()
  const { contentWidth } = useLayout()
  const { textScale } = useTheme()
  const [isExpanded, setIsExpanded] = useState(false)

  const favorites = view.hasFavorites
    ? [{ id: FAVORITES_FILTER, name: t("library.favorites") }]
    : []
  const filters = [...favorites, ...categories]
  if (filters.length === 0) return null

  // Collapsed, the chips take about two rows, so that recipes stay in view under them.
  const collapsedCount = Math.floor(contentWidth / (WIDTH_PER_CHIP * textScale))
  const isCollapsed = !isExpanded && filters.length > collapsedCount + 1
  const visibleFilters = filters.filter(
    ({ id }, index) => !isCollapsed || index < collapsedCount || id === view.filter,
  )
  return (
    <Row wraps gap="xs" role="radiogroup" aria-label={t("library.filterLabel")}>
      {[{ id: undefined, name: t("library.all") }, ...visibleFilters].map(({ id, name }) => (
        <Chip
          key={id ?? ""}
          role="radio"
          label={name}
          icon={id === FAVORITES_FILTER ? "heart" : undefined}
          isSelected={id === view.filter}
          onPress={() => view.setFilter(id)}
        />
      ))}
      {isCollapsed && (
        <Chip
          icon="chevron-down"
          label={t("library.moreCategories")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  )
}
