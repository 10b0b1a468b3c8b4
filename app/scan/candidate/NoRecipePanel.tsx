import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { Panel, Separator } from "@/components/Panel"
import { Text } from "@/components/Text"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { retryFailedPages } from "@/kitchen/scan/batchEdits"
import type { PageContent } from "@/kitchen/scan/scanBatch"
import type { ReactElement } from "react"
import { RotateButton } from "../RotateButton"
import { useScan } from "../useScan"
import { TitleField } from "./TitleField"
import type { CandidateControls } from "./useCandidate"

interface NoRecipePanelProps {
  controls: CandidateControls
  content: PageContent
}

/** Says why the pages gave no recipe, and offers what can be done with them instead. */
export function NoRecipePanel({ controls, content }: NoRecipePanelProps): ReactElement {
  const { mode, pages, openInEditor } = controls
  const navigation = useAppNavigation()
  const { updateBatch } = useScan(mode)
  const page = pages.find((candidatePage) => candidatePage.content === content) ?? pages[0]
  const isBlank = content === "blank"

  function retakePage(): void {
    if (mode === "photo") navigation.navigate("PhotoCamera")
    else navigation.navigate("RetakeCamera", { pageId: page.id })
  }

  const pageButtons = (
    <Row wraps gap="xs">
      {content === "failed" && (
        <Button grows label={t("common.tryAgain")} onPress={() => updateBatch(retryFailedPages)} />
      )}
      <Button
        grows
        variant={isBlank ? "primary" : "secondary"}
        label={t("scan.pages.retake")}
        onPress={retakePage}
      />
      {mode === "stack" && <RotateButton mode={mode} page={page} />}
    </Row>
  )

  return (
    <Panel gap="sm">
      <LiveText variant="heading" headingLevel={2}>
        {t(`scan.candidate.${content}.heading`)}
      </LiveText>
      <Text>{t(`scan.candidate.${content}.message`)}</Text>
      {isBlank && (
        <>
          {pageButtons}
          <Separator />
          <Text color="textMuted">{t("scan.candidate.faintWriting")}</Text>
        </>
      )}
      <TitleField controls={controls} />
      <Button icon="create-outline" label={t("scan.candidate.typeBeside")} onPress={openInEditor} />
      {!isBlank && pageButtons}
    </Panel>
  )
}
