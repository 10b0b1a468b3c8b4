import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { t } from "@/i18n"
import type { ScanPage } from "@/kitchen/scan/scanBatch"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import type { ViewStyle } from "react-native"
import { useScan } from "../useScan"
import { PageThumbnail } from "../viewer/PageThumbnail"
import { useMeasuredSize } from "../viewer/useMeasuredSize"
import { PageDialog } from "./PageDialog"

const MIN_TILE_WIDTH = 150

function describePage({ content, joinsPrevious }: ScanPage, index: number): string {
  if (joinsPrevious && index > 0) return t("scan.stack.joined", { pageNumber: index })
  return t(`scan.stack.content.${content ?? "unread"}`)
}

export function PageGrid(): ReactElement {
  const theme = useTheme()
  const { pages } = useScan("stack").batch
  const [gridSize, onLayout] = useMeasuredSize()
  const [openPageId, setOpenPageId] = useState<string>()
  const openPage = pages.find(({ id }) => id === openPageId)
  const gap = theme.spacing.sm
  const columnCount = Math.floor((gridSize.width + gap) / (MIN_TILE_WIDTH * theme.textScale + gap))
  const width = columnCount > 1 ? Math.floor((gridSize.width + gap) / columnCount) - gap : "100%"

  return (
    <Column gap="xs">
      <Text variant="heading" headingLevel={2}>
        {t("scan.stack.pageCount", { count: pages.length })}
      </Text>
      <Text color="textMuted">{t("scan.stack.gridHint")}</Text>
      <Row wraps gap="sm" onLayout={onLayout} style={$grid}>
        {pages.map((page, index) => (
          <Touchable
            key={page.id}
            onPress={() => setOpenPageId(page.id)}
            style={[$tile(theme), { width }]}
          >
            <PageThumbnail imageRef={page.imageRef} width="100%" />
            <Text variant="bodyBold">{t("scan.pages.name", { pageNumber: index + 1 })}</Text>
            <Text variant="small" color="textMuted">
              {describePage(page, index)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {openPage && <PageDialog page={openPage} onClose={() => setOpenPageId(undefined)} />}
    </Column>
  )
}

const $grid: ViewStyle = { alignItems: "stretch" }

const $tile = defineStyle(({ colors, spacing, radii }) => ({
  gap: spacing.xxxs,
  padding: spacing.xs,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.card,
}))
