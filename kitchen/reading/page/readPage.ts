import type { Draft } from "../../recipe/draft"
import { findJsonLd } from "./findJsonLd"
import { readSchemaRecipes } from "./readSchemaRecipes"

/** Reads the recipe on a web page. `url` is "" for a saved file. */
export function readPage(html: string, url: string): Draft | undefined {
  const [draft] = readSchemaRecipes(findJsonLd(html))
  return draft && { ...draft, categoryNames: undefined, sourceUrl: url || undefined }
}
