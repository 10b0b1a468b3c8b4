import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { IngredientText } from "@/components/IngredientText"
import { Panel } from "@/components/Panel"
import { SectionHeading } from "@/components/SectionHeading"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import { formatDuration } from "@/i18n/formatDuration"
import { formatYield } from "@/i18n/formatYield"
import type { Draft } from "@/kitchen/recipe/draft"
import { getTotalMinutes } from "@/kitchen/recipe/recipe"
import { listContentLines } from "@/kitchen/recipe/sections"
import { isDoubtfulIngredient } from "@/kitchen/scan/draftEdits"
import { Fragment, type ReactElement } from "react"
import { DoubtfulLine } from "./DoubtfulLine"
import { TitleField } from "./TitleField"
import type { CandidateControls } from "./useCandidate"

function formatFacts(draft: Draft): string {
  const labels = formatYield({ baseServings: draft.servings, yieldText: draft.yieldText }, 1)
  const minutes = getTotalMinutes(draft)
  const facts = [labels.servings, labels.makes, minutes && formatDuration(minutes)]
  return facts.filter(Boolean).join(" · ")
}

/** The recipe that was read from the pages. */
export function DraftPanels({ controls }: { controls: CandidateControls }): ReactElement {
  const { draft, pages, changeDraft } = controls
  const facts = formatFacts(draft)
  const doubtfulCount = draft.doubtful?.length ?? 0
  return (
    <>
      <Panel gap="xs">
        <TitleField controls={controls} />
        {facts !== "" && <Text color="textMuted">{facts}</Text>}
        {doubtfulCount > 0 && (
          <Text variant="bodyBold" color="warning">
            {t("scan.doubtful.count", { count: doubtfulCount })}
          </Text>
        )}
      </Panel>
      {pages.some(({ content }) => content === "unreadable" || content === "failed") && (
        <Banner message={t("scan.candidate.partlyRead")} />
      )}
      {draft.ingredients.length > 0 && (
        <Panel heading={t("common.ingredients")} gap="xs">
          {listContentLines(draft.ingredients).map((line) => (
            <Fragment key={line.index}>
              <SectionHeading line={line} />
              {isDoubtfulIngredient(draft, line.index) ? (
                <DoubtfulLine controls={controls} index={line.index} />
              ) : (
                <IngredientText raw={line.text} scaleFactor={1} />
              )}
            </Fragment>
          ))}
        </Panel>
      )}
      {draft.steps.length > 0 && (
        <Panel heading={t("common.steps")} gap="sm">
          {draft.needsReview && (
            <Banner tone="warning" title={t("common.checkThis")} message={t("scan.doubtful.steps")}>
              <Button
                icon="checkmark"
                label={t("scan.doubtful.confirmSteps")}
                onPress={() => changeDraft({ ...draft, needsReview: false })}
              />
            </Banner>
          )}
          {listContentLines(draft.steps).map((line, stepIndex) => (
            <Fragment key={line.index}>
              <SectionHeading line={line} />
              <Text>
                <Text variant="bodyBold" color="accent">{`${stepIndex + 1}. `}</Text>
                {line.text}
              </Text>
            </Fragment>
          ))}
        </Panel>
      )}
      {draft.notes ? (
        <Panel heading={t("common.notes")}>
          <Text>{draft.notes}</Text>
        </Panel>
      ) : null}
    </>
  )
}
