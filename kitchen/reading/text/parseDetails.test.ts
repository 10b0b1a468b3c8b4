import { expect, test } from "vitest"
import { parseDetails } from "./parseDetails"

test.each([
  ["(Serves 4)", { servings: 4 }],
  ["6 servings", { servings: 6 }],
  ["Makes about 3 dozen.", { yieldText: "about 3 dozen" }],
  ["Serves 2 | Prep: 10 min | Cook: 1½ hours", { servings: 2, prepMin: 10, cookMin: 90 }],
  [
    "Prep Time: 5 mins Cook Time: 1 hr Total Time: 1 hr 5 mins",
    { prepMin: 5, cookMin: 60, totalMin: 65 },
  ],
  ["Preparation time 15 minutes, serves 8", { prepMin: 15, servings: 8 }],
  ["Ready in half an hour", { totalMin: 30 }],
  ["Cuisson : 25 min", { cookMin: 25 }],
])("reads %j", (line, details) => {
  expect(parseDetails(line)).toEqual({ details, unparsedParts: [] })
})

test.each([
  ["Serves 4 · Chill time: 2 hours · Easy", { servings: 4 }, ["Chill time: 2 hours", "Easy"]],
  ["Prep: 10 mins, plus chilling", { prepMin: 10 }, ["Prep: 10 mins, plus chilling"]],
])("returns the parts of %j that no field holds", (line, details, unparsedParts) => {
  expect(parseDetails(line)).toEqual({ details, unparsedParts })
})

test.each([
  "Makes a lovely present",
  "Cook 2 onions",
  "Bake 20 minutes at 180°C",
  "Serves 4. Freeze the rest.",
])("finds no details in %j", (line) => {
  expect(parseDetails(line)).toBeUndefined()
})
