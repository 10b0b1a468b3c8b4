import { Text } from "@/components/Text"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"
import { CameraScreen } from "../capture/CameraScreen"
import { LibraryButton } from "../capture/LibraryButton"
import { useScan } from "../useScan"

export function RetakeCameraScreen(props: RouteProps<"RetakeCamera">): ReactElement {
  const { route, navigation } = props
  const { addSources } = useScan("stack")

  async function replacePage(sources: ScanSource[]): Promise<void> {
    const isReplaced = await addSources(sources, { replacedPageId: route.params.pageId })
    if (isReplaced && navigation.isFocused()) navigation.goBack()
  }

  return (
    <CameraScreen
      title={t("scan.pages.retake")}
      onCapture={(source) => replacePage([source])}
      libraryButton={<LibraryButton variant="primary" onPick={replacePage} />}
    >
      <Text color="textMuted">{t("scan.camera.hint")}</Text>
    </CameraScreen>
  )
}
