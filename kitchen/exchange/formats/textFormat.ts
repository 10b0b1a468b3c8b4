import { decodeText } from "../../text/decodeText"
import type { DocumentContent } from "../parsedRecipe"

export interface TextFormat {
  /** A quick test of the contents. It depends on ASCII characters only. */
  isMatch(text: string): boolean
  /** A result with no recipes and nothing skipped passes `text` on to the next format. */
  readContent(text: string): DocumentContent
  /** Decodes a file that is not UTF-8, where the format declares or implies its encoding. */
  decodeLegacyText?(bytes: Uint8Array): string
  /** Exempts the format from `MAX_MARKUP_LENGTH`. */
  embedsImages?: boolean
}

export function decodeWindowsText(bytes: Uint8Array): string {
  return decodeText(bytes, "windows-1252")
}
