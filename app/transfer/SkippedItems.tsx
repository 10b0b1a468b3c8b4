import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { SkippedItem } from "@/kitchen/exchange/parsedRecipe"
import { MAX_TITLE_LENGTH } from "@/kitchen/recipe/limits"
import { spacing } from "@/theme/metrics"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

interface SkippedBannerProps {
  count: number
  isExpanded: boolean
  onChange: (isExpanded: boolean) => void
}

export function SkippedBanner({ count, isExpanded, onChange }: SkippedBannerProps): ReactElement {
  return (
    <Banner
      tone="warning"
      title={t("transfer.skipped.title", { count })}
      message={t("transfer.skipped.message")}
    >
      <Button
        label={t(isExpanded ? "transfer.skipped.hide" : "transfer.skipped.show")}
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
      />
    </Banner>
  )
}

export function SkippedRow({ item }: { item: SkippedItem }): ReactElement {
  return (
    <Column gap="xxxs" style={$row}>
      <Text variant="bodyBold">{item.name.slice(0, MAX_TITLE_LENGTH)}</Text>
      <Text variant="small" color="textMuted">
        {t(`transfer.reasons.${item.reason}`)}
      </Text>
    </Column>
  )
}

const $row: ViewStyle = { paddingHorizontal: spacing.sm, paddingBottom: spacing.md }
