import { expect, test } from "vitest"
import { getSectionKind } from "./sectionLabels"

test.each([
  ["INGREDIENTS:", "ingredients"],
  ["🍜 What you’ll need 🍜", "ingredients"],
  ["Ingrédients (4 personnes)", "ingredients"],
  ["Zutaten für 4 Personen", "ingredients"],
  ["Składniki", "ingredients"],
  ["— Method —", "steps"],
  ["How to make scones", "steps"],
  ["Gör så här", "steps"],
  ["Cook's tips", "notes"],
  ["Mix the ingredients", undefined],
  ["Ingredients for this are cheap.", undefined],
  ["Preparation: 10 min", undefined],
  ["Step 1", undefined],
])("getSectionKind(%j) is %s", (line, kind) => {
  expect(getSectionKind(line)).toBe(kind)
})
