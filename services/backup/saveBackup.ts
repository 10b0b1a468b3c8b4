import { t } from "@/i18n"
import { buildFileName } from "@/kitchen/text/buildFileName"
import type { ReportProgress } from "@/kitchen/text/progress"
import { format } from "date-fns/format"
import type { Services } from "../contracts"
import type { FileShareResult } from "../contracts/sharing"
import { writeBackup } from "./writeBackup"

export async function saveBackup(
  services: Pick<Services, "storage" | "images" | "system" | "sharing">,
  reportProgress: ReportProgress,
): Promise<FileShareResult & { missingImageCount: number }> {
  const date = format(services.system.getTime(), "yyyy-MM-dd")
  let summary = { missingImageCount: 0 }
  const result = await services.sharing.saveFile({
    name: buildFileName(t("backup.fileTitle", { date }), "zip"),
    mimeType: "application/zip",
    async writeContent(write) {
      summary = await writeBackup(services, write, reportProgress)
    },
  })
  return { ...result, ...summary }
}
