import { createDraft } from "@/test/builders/recipe"
import { expect, test } from "vitest"
import { editorSchema } from "./editorSchema"
import { createEditorValues, parseEditorValues } from "./editorValues"

const validValues = createEditorValues({ draft: createDraft() })
const createRows = (count: number) => Array(count).fill({ text: "1 egg", isHeading: false })

test.each([
  ["a blank title", { title: "  " }, "Give the recipe a title."],
  ["a title of 121 characters", { title: "x".repeat(121) }, "up to 120 characters"],
  ["51 servings", { servings: "51" }, "from 1 to 50"],
  ["fractional servings", { servings: "2.5" }, "from 1 to 50"],
  ["a time in words", { prepMin: "a while" }, "number of minutes"],
  ["a negative time", { cookMin: "-5" }, "number of minutes"],
  ["101 ingredients", { ingredients: createRows(101) }, "up to 100 ingredients"],
  ["61 steps", { steps: createRows(61) }, "up to 60 steps"],
  ["oversized notes", { notes: "x".repeat(100_001) }, "too long"],
])("rejects %s", (_description, changes, message) => {
  expect(() => editorSchema.validateSync({ ...validValues, ...changes })).toThrow(message)
})

test("a title alone is enough", () => {
  const values = createEditorValues({ draft: { title: "Toast", ingredients: [], steps: [] } })
  expect(editorSchema.isValidSync(values)).toBe(true)
})

test("a draft passes through the form unchanged", () => {
  const draft = createDraft({
    ingredients: ["For the loaf:", "1/8 tsp mace", "2/3 cup buttermilk"],
    prepMin: 10,
    totalMin: 95,
    doubtful: [1],
  })
  expect(parseEditorValues(createEditorValues({ draft })).draft).toMatchObject(draft)
})

test("a total that is only prep plus cook follows an edit of either", () => {
  const values = createEditorValues({
    draft: createDraft({ prepMin: 10, cookMin: 20, totalMin: 30 }),
  })
  expect(parseEditorValues({ ...values, cookMin: "40" }).draft.totalMin).toBeUndefined()
})
