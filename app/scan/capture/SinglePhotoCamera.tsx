import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"
import { CameraScreen } from "./CameraScreen"
import { LibraryButton } from "./LibraryButton"

interface SinglePhotoCameraProps {
  title: string
  onPhoto: (source: ScanSource) => Promise<void>
}

export function SinglePhotoCamera({ title, onPhoto }: SinglePhotoCameraProps): ReactElement {
  return (
    <CameraScreen
      title={title}
      onCapture={onPhoto}
      libraryButton={<LibraryButton variant="primary" onPick={([source]) => onPhoto(source)} />}
    >
      <Text color="textMuted">{t("scan.camera.hint")}</Text>
    </CameraScreen>
  )
}
