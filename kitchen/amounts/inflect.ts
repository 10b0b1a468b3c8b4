import pluralize from "pluralize"
import type { Token } from "./tokenize"
import { ADJECTIVES, createWordSet } from "./vocabulary"

// Foods that pluralize gets wrong, as singular/plural.
const IRREGULAR_PAIRS =
  `chilli/chillies chili/chilies cookie/cookies brownie/brownies blondie/blondies
  veggie/veggies smoothie/smoothies hoagie/hoagies quiche/quiches brioche/brioches mango/mangoes`
    .split(/\s+/)
    .map((pair) => pair.split("/"))
const PLURALS = new Map(IRREGULAR_PAIRS.map(([singular, plural]) => [singular, plural]))
const SINGULARS = new Map(IRREGULAR_PAIRS.map(([singular, plural]) => [plural, singular]))

const INVARIANT_NOUNS =
  createWordSet(`anise asparagus bacon basil bass beef bream broccoli butter celery
  chard choi choy cilantro cinnamon cod coriander corn cream dough dozen flour garlic garni ginger
  haddock halibut juice kale lemongrass mackerel meat milk mint molasses mozzarella oil parsley pasta
  peel pork rice rind rosemary salt snapper spinach squash squid sugar thyme total water zest zucchini`)
/** The noun that agrees with the number comes before these: "2 legs of lamb". */
const PREPOSITIONS = createWordSet("of with in on from")
const ALTERNATIVE_SEPARATORS = createWordSet("or / ,")
const ADJECTIVE_AS_NOUN_PATTERN = /\b(?:egg white|tart|tender|crisp)$/
/** English plural rules do not apply to a name that has one of these words. */
const FOREIGN_WORD_PATTERN = /^(?:de|di|du|del|der|van|mit|med|met|con|[dl]['’].+)$/

/** `word` in the plural or the singular, in its own letter case. */
export function inflectWord(word: string, isPlural: boolean): string {
  const key = word.toLowerCase()
  if (INVARIANT_NOUNS.has(key)) return word
  const irregularForm = (isPlural ? PLURALS : SINGULARS).get(key)
  if (!irregularForm) return isPlural ? pluralize.plural(word) : pluralize.singular(word)
  return word === word.toUpperCase()
    ? irregularForm.toUpperCase()
    : word[0] + irregularForm.slice(1)
}

function findHeadNoun(words: readonly Token[]): Token | undefined {
  if (ADJECTIVE_AS_NOUN_PATTERN.test(words.map(({ key }) => key).join(" "))) return words.at(-1)
  return words
    .filter(({ key }) => key.length > 2 && !ADJECTIVES.has(key) && !/[^e]ed$/.test(key))
    .pop()
}

/** The nouns of a name that agree with its count: both in "lemon or lime", one in "red or white onion". */
export function findCountedNouns(nameTokens: readonly Token[]): Token[] {
  const alternatives: Token[][] = [[]]
  for (const token of nameTokens) {
    if (FOREIGN_WORD_PATTERN.test(token.key)) return []
    if (PREPOSITIONS.has(token.key)) break
    if (ALTERNATIVE_SEPARATORS.has(token.key)) alternatives.push([])
    else if (token.kind === "word") alternatives[alternatives.length - 1].push(token)
  }
  const lastWords = alternatives[alternatives.length - 1]
  const lastKey = findHeadNoun(lastWords)?.key
  return alternatives.flatMap((words) => {
    const noun = findHeadNoun(words)
    if (!noun) return []
    const isWholeName =
      words.length >= lastWords.length || noun.key === lastKey || /[^su]s$/.test(noun.key)
    return isWholeName ? [noun] : []
  })
}
