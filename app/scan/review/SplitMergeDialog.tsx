import { Button } from "@/components/Button"
import { Dialog } from "@/components/Dialog"
import { Column } from "@/components/Flex"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useLayout } from "@/hooks/useLayout"
import { useRecipe } from "@/hooks/useLibrary"
import { t } from "@/i18n"
import { patchPage } from "@/kitchen/scan/batchEdits"
import { findSavedRecipeId } from "@/kitchen/scan/batchQueries"
import type { ScanPage } from "@/kitchen/scan/scanBatch"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import type { CandidateControls } from "../candidate/useCandidate"
import { useScan } from "../useScan"
import { PageThumbnail } from "../viewer/PageThumbnail"

interface RegroupOption {
  kind: "mergePrevious" | "mergeSaved" | "split" | "mergeNext"
  page: ScanPage
  savedTitle?: string
  apply(): Promise<unknown>
}

function useRegroupOptions({ pages, appendToSavedRecipe }: CandidateControls): RegroupOption[] {
  const { batch, updateBatch } = useScan("stack")
  const firstIndex = batch.pages.indexOf(pages[0])
  const previousPage: ScanPage | undefined = batch.pages[firstIndex - 1]
  const nextPage = batch.pages.at(firstIndex + pages.length)
  const savedRecipeId = previousPage && findSavedRecipeId(batch, previousPage)
  const savedRecipe = useRecipe(savedRecipeId ?? "")

  function setJoinsPrevious(page: ScanPage, joinsPrevious: boolean): Promise<boolean> {
    return updateBatch((current) => patchPage(current, page.id, { joinsPrevious }))
  }

  const options: RegroupOption[] = []
  if (previousPage && savedRecipe) {
    const apply = (): Promise<void> => appendToSavedRecipe(savedRecipe.id)
    options.push({ kind: "mergeSaved", page: previousPage, savedTitle: savedRecipe.title, apply })
  } else if (previousPage && !savedRecipeId) {
    const apply = (): Promise<boolean> => setJoinsPrevious(pages[0], true)
    options.push({ kind: "mergePrevious", page: previousPage, apply })
  }
  for (const page of pages.slice(1)) {
    options.push({ kind: "split", page, apply: () => setJoinsPrevious(page, false) })
  }
  if (nextPage && !findSavedRecipeId(batch, nextPage)) {
    options.push({
      kind: "mergeNext",
      page: nextPage,
      apply: () => setJoinsPrevious(nextPage, true),
    })
  }
  return options
}

interface SplitMergeDialogProps {
  controls: CandidateControls
  onClose: () => void
}

export function SplitMergeDialog({ controls, onClose }: SplitMergeDialogProps): ReactElement {
  const theme = useTheme()
  const { isCompact } = useLayout()
  const { batch } = useScan("stack")
  const options = useRegroupOptions(controls)
  return (
    <Dialog title={t("scan.regroup.title")} onClose={onClose}>
      {options.length === 0 && <Text>{t("scan.regroup.none")}</Text>}
      {options.map(({ kind, page, savedTitle = "", apply }) => (
        <Touchable
          key={page.id}
          onPress={() => {
            onClose()
            void apply()
          }}
          style={$option(theme)}
        >
          {!isCompact && <PageThumbnail imageRef={page.imageRef} width={104} />}
          <Column fills gap="xxxs">
            <Text variant="bodyBold">
              {t(`scan.regroup.${kind === "split" ? "splitLabel" : "mergeLabel"}`, {
                pageNumber: batch.pages.indexOf(page) + 1,
              })}
            </Text>
            <Text variant="small" color="textMuted">
              {t(`scan.regroup.help.${kind}`, { title: savedTitle })}
            </Text>
          </Column>
        </Touchable>
      ))}
      <Button label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}

const $option = defineStyle(({ colors, spacing, radii }) => ({
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  padding: spacing.xs,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.outline,
}))
