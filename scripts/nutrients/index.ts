import { writeFileSync } from "node:fs"
import { resolveFromRoot } from "../support/paths"
import { buildFoodTable } from "./buildFoodTable"

const OUTPUT_PATH = "kitchen/nutrition/foods.generated.json"

const { source, foods } = buildFoodTable()
// One food to a line keeps diffs readable.
const rows = foods.map((food) => JSON.stringify(food)).join(",\n")
writeFileSync(
  resolveFromRoot(OUTPUT_PATH),
  `{"source":${JSON.stringify(source)},"foods":[\n${rows}\n]}\n`,
)
console.log(`Wrote ${foods.length} foods to ${OUTPUT_PATH}`)
