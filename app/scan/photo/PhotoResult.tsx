import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { Screen } from "@/components/Screen"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { hasRecipeText } from "@/kitchen/scan/batchQueries"
import type { ScanCandidate } from "@/kitchen/scan/scanBatch"
import type { ReactElement, ReactNode } from "react"
import type { ViewStyle } from "react-native"
import { CandidatePanels } from "../candidate/CandidatePanels"
import { SaveAsImageButton } from "../candidate/SaveAsImageButton"
import { useCandidate } from "../candidate/useCandidate"
import { SelectablePhoto } from "./SelectablePhoto"

interface PhotoResultProps {
  candidate: ScanCandidate
  actions: ReactNode
  /** The choice among the photo's recipes, where it has several. */
  children: ReactNode
}

export function PhotoResult({ candidate, actions, children }: PhotoResultProps): ReactElement {
  const navigation = useAppNavigation()
  const { isWide } = useLayout()
  const controls = useCandidate("photo", candidate)
  const hasRecipe = hasRecipeText(controls.draft)

  const saveAsImageButton = (
    <SaveAsImageButton
      controls={controls}
      onSaved={() => navigation.replace("Recipe", { id: candidate.id })}
    />
  )
  const mainButton = hasRecipe ? (
    <Button
      grows
      variant="primary"
      icon="checkmark"
      label={t("scan.photo.useRecipe")}
      onPress={controls.openInEditor}
    />
  ) : (
    saveAsImageButton
  )
  const Container = isWide ? Row : Column
  return (
    <Screen
      title={t("add.photo.label")}
      width={isWide ? "wide" : "reading"}
      actions={actions}
      footer={!controls.hasEditorSession && mainButton}
    >
      {children}
      <Container gap="lg" style={isWide && $columns}>
        <Column fills={isWide} gap="xs">
          <SelectablePhoto controls={controls} />
        </Column>
        <Column fills={isWide}>
          <CandidatePanels controls={controls} />
          {hasRecipe && <Row>{saveAsImageButton}</Row>}
        </Column>
      </Container>
    </Screen>
  )
}

const $columns: ViewStyle = { alignItems: "flex-start" }
