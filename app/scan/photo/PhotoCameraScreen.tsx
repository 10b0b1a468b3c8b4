import { Text } from "@/components/Text"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"
import { CameraScreen } from "../capture/CameraScreen"
import { LibraryButton } from "../capture/LibraryButton"
import { useScan } from "../useScan"

export function PhotoCameraScreen({ navigation }: RouteProps<"PhotoCamera">): ReactElement {
  const { addSources } = useScan("photo")

  async function addPhoto(sources: ScanSource[]): Promise<void> {
    if ((await addSources(sources)) && navigation.isFocused()) navigation.popTo("PhotoCapture")
  }

  return (
    <CameraScreen
      title={t("add.photo.label")}
      onCapture={(source) => addPhoto([source])}
      libraryButton={<LibraryButton variant="primary" onPick={addPhoto} />}
    >
      <Text color="textMuted">{t("scan.camera.hint")}</Text>
    </CameraScreen>
  )
}
