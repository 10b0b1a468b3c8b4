import type { Food } from "./food"
import table from "./foods.generated.json"
import { tokenizeFoodText } from "./tokenizeFoodText"

/** A trie over the tokens of food names, last token first. */
interface SuffixNode {
  food?: Food
  children?: Map<string, SuffixNode>
}

/** A food whose name is the tokens from `start` up to, but not including, `end`. */
export interface FoodSpan {
  food: Food
  start: number
  end: number
}

let suffixTrie: SuffixNode | undefined

function buildSuffixTrie(): SuffixNode {
  const root: SuffixNode = {}
  for (const food of table.foods as Food[]) {
    for (const name of food.names) {
      let node = root
      for (const token of tokenizeFoodText(name).reverse()) {
        node.children ??= new Map()
        const child = node.children.get(token) ?? {}
        node.children.set(token, child)
        node = child
      }
      node.food = food
    }
  }
  return root
}

/** The longest food name in `tokens` that ends just before the index `end`. */
export function findFoodEndingAt(tokens: readonly string[], end: number): FoodSpan | undefined {
  let node: SuffixNode | undefined = (suffixTrie ??= buildSuffixTrie())
  let span: FoodSpan | undefined
  for (let start = end - 1; start >= 0 && node; start--) {
    node = node.children?.get(tokens[start])
    if (node?.food) span = { food: node.food, start, end }
  }
  return span
}

/** The food that has the whole of `name` as its name or synonym. */
export function findFoodByName(name: string): Food | undefined {
  const tokens = tokenizeFoodText(name)
  const span = findFoodEndingAt(tokens, tokens.length)
  return span?.start === 0 ? span.food : undefined
}

const lineagesByFood = new Map<Food, Food[]>()

/** `food`, then each more general food: stilton, blue cheese, cheese. */
export function listLineage(food: Food): readonly Food[] {
  let lineage = lineagesByFood.get(food)
  if (!lineage) {
    const parent = food.kindOf && findFoodByName(food.kindOf)
    lineage = parent ? [food, ...listLineage(parent)] : [food]
    lineagesByFood.set(food, lineage)
  }
  return lineage
}
