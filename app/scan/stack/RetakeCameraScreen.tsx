import type { RouteProps } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"
import { SinglePhotoCamera } from "../capture/SinglePhotoCamera"
import { useScan } from "../useScan"

export function RetakeCameraScreen(props: RouteProps<"RetakeCamera">): ReactElement {
  const { route, navigation } = props
  const { addSources } = useScan("stack")

  async function replacePage(source: ScanSource): Promise<void> {
    const isReplaced = await addSources([source], { replacedPageId: route.params.pageId })
    if (isReplaced && navigation.isFocused()) navigation.goBack()
  }

  return <SinglePhotoCamera title={t("scan.pages.retake")} onPhoto={replacePage} />
}
