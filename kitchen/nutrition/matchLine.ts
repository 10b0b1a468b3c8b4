import { type ParsedLine, parseLine } from "../amounts/parseLine"
import { findUnit, getUnitSize } from "../amounts/units"
import { type Food, hasTrait } from "./food"
import { findFoodByName, listLineage } from "./foodTable"
import { type FoodMention, getUnambiguousName, parseFoodName } from "./parseFoodName"
import { createTokenMap, createTokenSet, tokenizeFoodText } from "./tokenizeFoodText"

/** The tokens of a line before and after the name of its food. */
interface LineDescription {
  leadingTokens: string[]
  trailingTokens: string[]
}

export interface MatchedLine extends ParsedLine, LineDescription {
  raw: string
  /** The first food mentioned, in the state that the line describes, such as cooked or canned. */
  food: Food
  mentions: FoodMention[]
}

const STATES_BY_TOKEN = createTokenMap({
  cooked: ["precooked", "boiled", "steamed", "grilled", "roasted", "leftover"],
  canned: ["can", "tin"],
  dried: ["soaked"],
})

// Any other state counts only before the name: "1 cup rice, cooked" is measured dry.
const TRAILING_STATE_PATTERN =
  /\b(boneless|bone in|skinless|(extra )?lean|nonfat|light|full fat|sweetened|ground|soaked)\b/g

// After a food these name a dish, whose figures are not that food's: "onion dip", "plum cake".
const DISH_HEADS = createTokenSet("sauce soup stew dip cake pie tart pudding mousse liquid")

// A suggested substitute, as in "(or use dried)", says nothing about the food itself.
const SUBSTITUTE_PATTERN = /[(,;] ?(or|not|sub|substitute|you|can use)\b.*/i

/** Varieties share their parent's states: cooked basmati is cooked rice. */
function findVariant(food: Food, buildName: (name: string) => string): Food | undefined {
  return listLineage(food)
    .filter((ancestor) => ancestor.usdaId === food.usdaId)
    .flatMap((ancestor) => ancestor.names)
    .map((name) => findFoodByName(buildName(name)))
    .find(Boolean)
}

function splitDescription(raw: string, { tokens, modifiers }: FoodMention): LineDescription {
  const lineTokens = tokenizeFoodText(raw.replace(SUBSTITUTE_PATTERN, ""))
  const nameTokens = tokens.filter((token) => !modifiers.includes(token))
  const nameIndex = Math.max(0, lineTokens.indexOf(nameTokens[0]))
  return {
    leadingTokens: lineTokens.slice(0, nameIndex),
    trailingTokens: lineTokens.slice(nameIndex).filter((token) => !nameTokens.includes(token)),
  }
}

/** "Juice of 1 lemon" and "1 lime, zested" count fruit, but use only a part of it. */
function findCitrusPart(food: Food, text: string): Food | undefined {
  const zest = findVariant(food, (name) => `${name} zest`)
  if (!zest) return undefined
  if (/\bjuice/.test(text)) return findVariant(food, (name) => `${name} juice`)
  return /\b(zest|rind)/.test(text) ? zest : undefined
}

function applyState(food: Food, { leadingTokens, trailingTokens }: LineDescription): Food {
  const text = [...leadingTokens, ...trailingTokens].join(" ")
  // In "coconut milk (full fat or light)" neither state is the food's own.
  const hasChoice = trailingTokens.includes("or")
  const trailingStates = (!hasChoice && text.match(TRAILING_STATE_PATTERN)) || []
  // The unit of "250 grams flour" does not make it gram flour.
  const leadingStates = leadingTokens.filter((token) => !getUnitSize(findUnit(token)))
  const states = [...leadingStates, ...trailingStates].flatMap((token) => [
    token,
    STATES_BY_TOKEN.get(token) ?? token,
  ])
  return (
    findCitrusPart(food, text) ??
    [...new Set(states)]
      .map((state) => findVariant(food, (name) => `${state} ${name}`))
      .find(Boolean) ??
    food
  )
}

/** Pulses are bought by the pound only when dried. */
function findDriedPulse(food: Food, { unit }: ParsedLine, raw: string): Food | undefined {
  const isDried =
    unit === "lb" &&
    hasTrait(food, "drained") &&
    !/\b(can|tin|cooked|drained|fresh|frozen|shell)/i.test(raw)
  return isDried ? findVariant(food, (name) => `dried ${name}`) : undefined
}

/** Matches the ingredient line `raw` to a food of the nutrient table. */
export function matchLine(raw: string): MatchedLine | undefined {
  const parsed = parseLine(raw)
  const named = parseFoodName(getUnambiguousName(parsed))
  // An unusual line may have its food outside the parsed name.
  const { mentions } = named.mentions[0]?.food ? named : parseFoodName(raw)
  const [mention] = mentions
  if (!mention?.food) return undefined
  if (!mention.isExact && DISH_HEADS.has(mention.modifiers.at(-1) ?? "")) return undefined
  const description = splitDescription(raw, mention)
  const food = findDriedPulse(mention.food, parsed, raw) ?? applyState(mention.food, description)
  return { ...parsed, ...description, raw, mentions, food }
}
