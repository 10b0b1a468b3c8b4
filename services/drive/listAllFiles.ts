import type { Drive, DriveFile, DriveFilter, DriveResult } from "../contracts/drive"

async function readAllPages(drive: Drive, filter: DriveFilter): Promise<DriveResult<DriveFile[]>> {
  const filesById = new Map<string, DriveFile>()
  let pageToken: string | undefined
  do {
    const page = await drive.listPage(filter, pageToken)
    if (page.kind !== "ok") return page
    for (const file of page.value.files) filesById.set(file.id, file)
    pageToken = page.value.nextPageToken
  } while (pageToken)
  return { kind: "ok", value: [...filesById.values()] }
}

/** Lists each matching file once. Drive may reject a page token, and the listing then restarts once. */
export async function listAllFiles(
  drive: Drive,
  filter: DriveFilter = {},
): Promise<DriveResult<DriveFile[]>> {
  const result = await readAllPages(drive, filter)
  return result.kind === "rejected" ? readAllPages(drive, filter) : result
}
