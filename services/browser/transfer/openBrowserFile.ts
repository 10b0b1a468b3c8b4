import type { OpenedFile } from "../../contracts/transfer"

export function openBrowserFile(file: File): OpenedFile {
  return {
    name: file.name,
    size: file.size,
    readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    release: () => {},
  }
}
