import type { RouteProps } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"
import { SinglePhotoCamera } from "../capture/SinglePhotoCamera"
import { useScan } from "../useScan"

export function PhotoCameraScreen({ navigation }: RouteProps<"PhotoCamera">): ReactElement {
  const { addSources } = useScan("photo")

  async function addPhoto(source: ScanSource): Promise<void> {
    if ((await addSources([source])) && navigation.isFocused()) navigation.popTo("PhotoCapture")
  }

  return <SinglePhotoCamera title={t("add.photo.label")} onPhoto={addPhoto} />
}
