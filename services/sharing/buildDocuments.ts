import { t } from "@/i18n"
import { groupIntoChapters } from "@/kitchen/pages/groupIntoChapters"
import type { Page, PageBlock, PageBuilder, PageDocument } from "@/kitchen/pages/pageModel"
import type { Category } from "@/kitchen/recipe/category"
import type { Recipe, RecipeFields } from "@/kitchen/recipe/recipe"
import { splitIntoBatches } from "@/kitchen/text/splitIntoBatches"
import { type RecipePageOptions, buildRecipeBlocks } from "./buildRecipeBlocks"

// Bounds what the preview renders at once. On paper the contents run on without a break.
const CONTENTS_BLOCKS_PER_PAGE = 40

/** "Scones", or "Scones and 2 more recipes". `recipes` must not be empty. */
export function formatSelectionTitle(recipes: readonly RecipeFields[]): string {
  const [{ title }] = recipes
  if (recipes.length === 1) return title
  return t("sharing.share.fileTitle", { title, count: recipes.length - 1 })
}

export function buildRecipeDocument(
  recipes: readonly RecipeFields[],
  options: RecipePageOptions,
): PageDocument {
  return {
    title: formatSelectionTitle(recipes),
    pageBuilders: recipes.map((recipe) => () => ({
      kind: "recipe",
      blocks: buildRecipeBlocks(recipe, options),
    })),
  }
}

/**
 * A title page, contents and one page for each recipe, with `categories` as chapters. The contents
 * give recipe numbers, which stay right whatever paper size the print dialog chooses.
 */
export function buildCookbookDocument(
  contents: { title: string; recipes: readonly Recipe[]; categories: readonly Category[] },
  options: RecipePageOptions,
): PageDocument {
  const { title, categories } = contents
  const chapters = groupIntoChapters(contents.recipes, categories, t("sharing.page.otherChapter"))
  const contentsBlocks: PageBlock[] = [{ kind: "title", text: t("sharing.page.contents") }]
  const recipeBuilders: PageBuilder[] = []
  for (const { name, recipes } of chapters) {
    if (name) contentsBlocks.push({ kind: "heading", text: name })
    for (const recipe of recipes) {
      const recipeNumber = recipeBuilders.length + 1
      contentsBlocks.push({ kind: "contentsEntry", text: recipe.title, recipeNumber })
      recipeBuilders.push(() => {
        const labels = [name, t("sharing.page.recipeNumber", { number: recipeNumber })]
        const head: PageBlock = { kind: "runningHead", text: labels.filter(Boolean).join(" · ") }
        return {
          kind: "recipe",
          recipeNumber,
          blocks: [head, ...buildRecipeBlocks(recipe, options)],
        }
      })
    }
  }

  const coverPage: Page = {
    kind: "cover",
    blocks: [
      { kind: "title", text: title },
      { kind: "remark", text: t("sharing.page.coverSubtitle") },
      { kind: "facts", text: t("common.recipeCount", { count: recipeBuilders.length }) },
    ],
  }
  const contentsBuilders = splitIntoBatches(contentsBlocks, CONTENTS_BLOCKS_PER_PAGE).map(
    (blocks): PageBuilder =>
      () => ({ kind: "contents", blocks }),
  )
  return { title, pageBuilders: [() => coverPage, ...contentsBuilders, ...recipeBuilders] }
}
