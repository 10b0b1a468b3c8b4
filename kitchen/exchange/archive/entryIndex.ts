import type { ZipEntry } from "./openZip"

/** Finds the entry that the document named `documentName` refers to as `relativePath`. */
export type EntryIndex = (documentName: string, relativePath: string) => ZipEntry | undefined

function resolveName(documentName: string, relativePath: string): string {
  const segments = documentName.split("/").slice(0, -1)
  for (const segment of relativePath.split(/[/\\]/)) {
    if (segment === "..") segments.pop()
    else if (segment !== ".") segments.push(segment)
  }
  return segments.join("/").normalize("NFC").toLowerCase()
}

function decodePercentEscapes(path: string): string {
  try {
    return decodeURIComponent(path)
  } catch {
    return path
  }
}

/** Names are matched without regard to case, as on the computers that write the exports. */
export function indexEntries(entries: readonly ZipEntry[]): EntryIndex {
  const entriesByName = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]))
  return (documentName, relativePath) =>
    entriesByName.get(resolveName(documentName, relativePath)) ??
    entriesByName.get(resolveName(documentName, decodePercentEscapes(relativePath)))
}
