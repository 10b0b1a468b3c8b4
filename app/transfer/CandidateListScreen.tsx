import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { ReadingColumnList } from "@/components/ReadingColumnList"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { Text } from "@/components/Text"
import { WaitingView } from "@/components/WaitingView"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import type { SkippedItem } from "@/kitchen/exchange/parsedRecipe"
import type { ImportCandidate } from "@/services/transfer/planImport"
import { type ReactElement, useState } from "react"
import type { ViewStyle } from "react-native"
import { CandidateRow } from "./CandidateRow"
import { SkippedBanner, SkippedRow } from "./SkippedItems"
import { useImportSelection } from "./useImportSelection"
import { useSaveImport } from "./useSaveImport"

interface CandidateListScreenProps {
  candidates: readonly ImportCandidate[]
  skipped: readonly SkippedItem[]
}

export function CandidateListScreen({
  candidates,
  skipped,
}: CandidateListScreenProps): ReactElement {
  const navigation = useAppNavigation()
  const [showsSkipped, setShowsSkipped] = useState(false)
  const { rows, setSelected, setAllSelected, markAsSaved } = useImportSelection(candidates)
  const task = useProgressTask()
  const [saveCandidates, isSaving] = useSaveImport(task, markAsSaved)
  const selectedRows = rows.filter((row) => row.isSelected)
  const duplicateCount = rows.filter((row) => row.isDuplicate).length
  const hasNewRecipes = duplicateCount < rows.length
  const areAllSelected = hasNewRecipes && rows.every((row) => row.isSelected || row.isDuplicate)

  if (isSaving) {
    return (
      <Screen title={t("transfer.title")}>
        <WaitingView
          caption={t("transfer.saving", { count: selectedRows.length })}
          progress={task.progress ?? 0}
          onCancel={task.cancelTask}
        />
      </Screen>
    )
  }

  const header = (
    <Column gap="sm">
      <ScreenTitle title={t("transfer.title")} />
      <Row wraps gap="xxs" style={$summary}>
        <Column gap="xxxs" style={$counts}>
          <LiveText variant="bodyBold">{t("transfer.found", { count: rows.length })}</LiveText>
          {duplicateCount > 0 && (
            <Text variant="small" color="textMuted">
              {t("transfer.duplicateCount", { count: duplicateCount })}
            </Text>
          )}
        </Column>
        {hasNewRecipes && rows.length > 1 && (
          <Button
            variant="plain"
            label={t(areAllSelected ? "transfer.selectNone" : "transfer.selectAll")}
            onPress={() => setAllSelected(!areAllSelected)}
          />
        )}
      </Row>
      {rows.some((row) => row.missingImageCount > 0) && (
        <Banner message={t("transfer.missingImages")} />
      )}
      {skipped.length > 0 && (
        <SkippedBanner
          count={skipped.length}
          isExpanded={showsSkipped}
          onChange={setShowsSkipped}
        />
      )}
    </Column>
  )
  const footer =
    selectedRows.length > 0 ? (
      <Button
        grows
        variant="primary"
        icon="add"
        label={
          areAllSelected
            ? t("transfer.addAll")
            : t("transfer.addSelected", { count: selectedRows.length })
        }
        onPress={() => saveCandidates(selectedRows)}
      />
    ) : (
      <Button grows label={t("common.close")} onPress={() => navigation.goBack()} />
    )

  return (
    <Screen scrolls={false} footer={footer}>
      <ReadingColumnList
        items={showsSkipped ? [...skipped, ...rows] : rows}
        getKey={(row, index) => ("id" in row ? row.id : `skipped-${index}`)}
        header={header}
        renderItem={(item) =>
          "id" in item ? (
            <CandidateRow candidate={item} onChange={setSelected} />
          ) : (
            <SkippedRow item={item} />
          )
        }
      />
    </Screen>
  )
}

const $summary: ViewStyle = { justifyContent: "space-between" }

const $counts: ViewStyle = { flexShrink: 1 }
