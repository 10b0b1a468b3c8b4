import { findLinks } from "../links/findLinks"
import { isOnDomain } from "../links/isOnDomain"
import { findVideoSite } from "../links/parseVideoLink"
import { splitLines } from "../reading/cleanLines"
import { measureCoverage } from "../reading/page/compareText"
import { FOOD_WORDS } from "../reading/text/vocabulary"
import type { Draft } from "../recipe/draft"
import { getSourceHost } from "../recipe/getSourceHost"
import { listDishWords } from "./dishWords"
import type { VideoDetails } from "./videoDetails"

const MAX_CANDIDATE_COUNT = 3
const MIN_NAME_COVERAGE = 0.75
const MAX_SUBJECT_LENGTH = 200

const NON_RECIPE_DOMAINS = `a.co amzn.eu amzn.to apple.com bandcamp.com bsky.app buymeacoffee.com
  discord.com discord.gg ebay.com epidemicsound.com etsy.com geni.us ko-fi.com liketk.it linkedin.com
  linktr.ee patreon.com paypal.com paypal.me pin.it reddit.com rstyle.me shopmy.us snapchat.com
  soundcloud.com spotify.com t.me threads.com threads.net twitch.tv twitter.com whatsapp.com x.com`.split(
  /\s+/,
)
const SHOP_HOST_PATTERN = /^(?:amazon|pinterest|shop|store|merch)\./
const PROMOTION_PATTERN =
  /\b(?:shop|store|merch|products?|buy|(?:pre-?)?order|cookbooks?|sponsor\w*|discount|promo|coupon|affiliate|newsletter|subscribe|follow|music|podcast|donate)\b|% off/i
const RECIPE_PATTERN = /\b(?:recipe|recette|receta|rezept|ricetta|recept|receita)\b/i

export interface CaptionedLink {
  url: string
  /** The words that introduce the link in the description. */
  caption: string
}

/** A link's caption is the text before it on its line, else the text after it, else the line above. */
function listLineLinks(line: string, lineAbove: string): CaptionedLink[] {
  const links: CaptionedLink[] = []
  let words: string[] = []
  for (const word of line.split(" ")) {
    const [url] = findLinks(word)
    if (url) {
      links.push({ url, caption: words.join(" ") })
      words = []
    } else if (/[\p{L}%]/u.test(word)) {
      words.push(word)
    }
  }
  const fallbackCaption = words.join(" ") || (findLinks(lineAbove).length === 0 ? lineAbove : "")
  return links.map(({ url, caption }) => ({
    url,
    caption: (caption || fallbackCaption).slice(-MAX_SUBJECT_LENGTH),
  }))
}

function canHoldRecipe(url: string): boolean {
  const { pathname, search } = new URL(url)
  return (
    (pathname !== "/" || search !== "") &&
    !findVideoSite(url) &&
    !isOnDomain(url, NON_RECIPE_DOMAINS) &&
    !SHOP_HOST_PATTERN.test(getSourceHost(url) ?? "")
  )
}

/** The dish words of each phrase of `title`, less accompaniments: "Curry with Naan" is not naan. */
function listDishPhrases(title: string): string[][] {
  return title
    .slice(0, MAX_SUBJECT_LENGTH)
    .split(/[:|()[\]!?]| [-–—] /)
    .map((phrase) => listDishWords(phrase.replace(/ with .*/i, "")))
    .filter((words) => words.length > 0)
}

function listSubjectPhrases({ title, description }: VideoDetails): string[][] {
  const [firstLine] = description.trim().split(/\n|https?:/, 1)
  return listDishPhrases(title || firstLine)
}

/** True for a caption such as "Full recipe:", which names no dish and so means the video's own. */
function isOwnRecipeCaption(caption: string): boolean {
  return (
    RECIPE_PATTERN.test(caption) && listDishWords(caption.replace(RECIPE_PATTERN, "")).length === 0
  )
}

function scoreLink({ url, caption }: CaptionedLink, subjectWords: string[]): number {
  const text = `${caption} ${new URL(url).pathname}`
  const subjectCoverage = measureCoverage(subjectWords, new Set(listDishWords(text)))
  return (
    4 * subjectCoverage +
    2 * Number(isOwnRecipeCaption(caption)) +
    Number(RECIPE_PATTERN.test(text)) -
    3 * Number(PROMOTION_PATTERN.test(text))
  )
}

/** Lists the few links in a video's description that are likeliest to hold its recipe, best first. */
export function rankRecipeLinks(video: VideoDetails): CaptionedLink[] {
  const subjectWords = listSubjectPhrases(video).flat()
  const rankedLinks = splitLines(video.description)
    .flatMap((line, index, lines) => listLineLinks(line, lines[index - 1] ?? ""))
    .filter(({ url }) => canHoldRecipe(url))
    .map((link) => ({ link, score: scoreLink(link, subjectWords) }))
    .filter(({ score }) => score >= 0)
    .sort((first, second) => second.score - first.score)
  const linksByUrl = new Map<string, CaptionedLink>()
  for (const { link } of rankedLinks) if (!linksByUrl.has(link.url)) linksByUrl.set(link.url, link)
  return [...linksByUrl.values()].slice(0, MAX_CANDIDATE_COUNT)
}

/** The last word of a name is its kind of dish, which tells "Lemon Cake" from "Lemon Curd". */
function isSameDish(nameWords: string[], subjectWords: string[]): boolean {
  // "Salmon" is not "Salmon Dip".
  if (nameWords.length === 1) return nameWords[0] === subjectWords.at(-1)
  const nameCoverage = measureCoverage(nameWords, new Set(subjectWords))
  const subjectCoverage = measureCoverage(subjectWords, new Set(nameWords))
  return (
    subjectWords.includes(nameWords[nameWords.length - 1]) &&
    Math.max(nameCoverage, subjectCoverage) >= MIN_NAME_COVERAGE
  )
}

/** Whether `draft`, read from `link`, is the dish that `video` shows, and not another one. */
export function isVideoRecipe(draft: Draft, link: CaptionedLink, video: VideoDetails): boolean {
  const subjects = listSubjectPhrases(video)
  const names = listDishPhrases(draft.title)
  if (names.some((name) => subjects.some((subject) => isSameDish(name, subject)))) return true

  const captionWords = listDishWords(link.caption)
  const isCaptionedAsOwn =
    isOwnRecipeCaption(link.caption) ||
    subjects.some((subject) => isSameDish(captionWords, subject))
  if (!isCaptionedAsOwn) return false
  // The creator's caption is trusted, unless the recipe has none of the foods that the video names.
  const subjectFoods = subjects.flat().filter((word) => FOOD_WORDS.has(word))
  const recipeWords = new Set(listDishWords([draft.title, ...draft.ingredients].join(" ")))
  return subjectFoods.length === 0 || subjectFoods.some((word) => recipeWords.has(word))
}
