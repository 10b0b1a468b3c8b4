import { t } from "@/i18n"
import { formatTimes } from "@/i18n/formatTimes"
import { formatYield } from "@/i18n/formatYield"
import {
  type MeasurementSystem,
  annotateTemperatures,
  convertLine,
} from "@/kitchen/amounts/convertMeasures"
import { formatQuantity } from "@/kitchen/amounts/formatQuantity"
import { type LineSegment, splitScaledLine } from "@/kitchen/amounts/scaleLine"
import type { PageBlock } from "@/kitchen/pages/pageModel"
import { getSourceHost } from "@/kitchen/recipe/getSourceHost"
import { type IngredientLine, type RecipeFields, listRawIngredients } from "@/kitchen/recipe/recipe"
import { type SectionLine, listContentLines } from "@/kitchen/recipe/sections"

export interface RecipePageOptions {
  includesPhoto: boolean
  includesScans: (recipe: RecipeFields) => boolean
  includesNotes: boolean
  scaleFactor?: number
  /** Adds each measure's equivalent in `system`. */
  conversion?: { system: MeasurementSystem; getGramsPerCup(raw: string): number | undefined }
}

/** True where the method exists only on the recipe's scanned pages. */
export function isImageOnly(recipe: RecipeFields): boolean {
  return recipe.steps.length === 0 && recipe.pages.length > 0
}

function splitSections(lines: readonly string[]): SectionLine[][] {
  const sections: SectionLine[][] = []
  for (const line of listContentLines(lines)) {
    if (line.startsSection || sections.length === 0) sections.push([])
    sections[sections.length - 1].push(line)
  }
  return sections
}

/** `buildList` receives each section's lines, and the number of content lines before them. */
function buildListBlocks(
  heading: string,
  lines: readonly string[],
  buildList: (section: SectionLine[], precedingCount: number) => PageBlock,
): PageBlock[] {
  if (lines.length === 0) return []
  const blocks: PageBlock[] = [{ kind: "heading", text: heading }]
  let precedingCount = 0
  for (const section of splitSections(lines)) {
    if (section[0].heading) blocks.push({ kind: "subheading", text: section[0].heading })
    blocks.push(buildList(section, precedingCount))
    precedingCount += section.length
  }
  return blocks
}

function buildIngredientSegments(line: IngredientLine, options: RecipePageOptions): LineSegment[] {
  const { scaleFactor = 1, conversion } = options
  const { raw, doubtful } = line
  const annotations = [
    conversion && convertLine(raw, scaleFactor, conversion.system, conversion.getGramsPerCup(raw)),
    doubtful && t("sharing.page.doubtful"),
  ].filter(Boolean)
  return [
    ...splitScaledLine(raw, scaleFactor),
    ...annotations.map((annotation) => ({ text: ` (${annotation})`, isAmount: false })),
  ]
}

function formatFacts(recipe: RecipeFields, scaleFactor: number): string {
  const { servings, makes } = formatYield(recipe, scaleFactor)
  const scale =
    scaleFactor !== 1 &&
    !servings &&
    t("sharing.page.scale", { factor: formatQuantity(scaleFactor) })
  const times = formatTimes(recipe).map(({ label, duration }) => `${label} ${duration}`)
  return [servings, makes, scale, ...times].filter(Boolean).join(" · ")
}

/** A photo that is all that a recipe holds is always included, at the size of a scanned page. */
function buildPhotoBlocks(recipe: RecipeFields, options: RecipePageOptions): PageBlock[] {
  const { title, imageRef, ingredients, steps, pages } = recipe
  if (!imageRef) return []
  const image = { imageRef, description: t("sharing.page.photo", { title }) }
  if (ingredients.length + steps.length + pages.length === 0) return [{ kind: "scan", ...image }]
  return options.includesPhoto ? [{ kind: "photo", ...image }] : []
}

/** The content of a recipe's page, for printing, sharing and the backup alike. */
export function buildRecipeBlocks(recipe: RecipeFields, options: RecipePageOptions): PageBlock[] {
  const { title, ingredients, steps, notes, sourceUrl = "" } = recipe
  const { scaleFactor = 1, conversion } = options
  const blocks: PageBlock[] = [{ kind: "title", text: title }]

  const facts = formatFacts(recipe, scaleFactor)
  if (facts) blocks.push({ kind: "facts", text: facts })
  if (recipe.needsReview) blocks.push({ kind: "remark", text: t("sharing.page.unchecked") })
  if (scaleFactor !== 1 && steps.length > 0) {
    blocks.push({ kind: "remark", text: t("recipe.scale.stepsNote") })
  }

  blocks.push(
    ...buildPhotoBlocks(recipe, options),
    ...buildListBlocks(t("common.ingredients"), listRawIngredients(recipe), (section) => ({
      kind: "ingredients",
      lines: section.map(({ index }) => buildIngredientSegments(ingredients[index], options)),
    })),
    ...buildListBlocks(t("common.steps"), steps, (section, precedingCount) => ({
      kind: "steps",
      lines: section.map(({ text }) =>
        annotateTemperatures(text, conversion?.system ?? "original"),
      ),
      firstNumber: precedingCount + 1,
    })),
  )

  if (notes && options.includesNotes) {
    blocks.push({ kind: "heading", text: t("common.notes") }, { kind: "paragraph", text: notes })
  }
  const host = getSourceHost(sourceUrl)
  if (host) blocks.push({ kind: "source", text: t("recipe.source", { host }), url: sourceUrl })
  if (options.includesScans(recipe)) {
    recipe.pages.forEach((page, index) => {
      const description = t("sharing.page.scan", { title, number: index + 1 })
      blocks.push({ kind: "scan", imageRef: page.imageRef, description })
    })
  }
  return blocks
}
