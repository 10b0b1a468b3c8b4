import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"
import { CameraScreen } from "./CameraScreen"
import { LibraryButton } from "./LibraryButton"

interface SinglePictureCameraProps {
  title: string
  onPicture: (source: ScanSource) => Promise<void>
}

export function SinglePictureCamera({ title, onPicture }: SinglePictureCameraProps): ReactElement {
  return (
    <CameraScreen
      title={title}
      onCapture={onPicture}
      libraryButton={<LibraryButton variant="primary" onPick={([source]) => onPicture(source)} />}
    >
      <Text color="textMuted">{t("scan.camera.hint")}</Text>
    </CameraScreen>
  )
}
