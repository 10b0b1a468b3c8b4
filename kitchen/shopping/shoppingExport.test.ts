import { expect, test } from "vitest"
import { formatShoppingText, renderShoppingPage } from "./shoppingExport"

test("formats one line of text for each entry", () => {
  expect(formatShoppingText("List", ["2 eggs", "tea"])).toBe("List\n\n- 2 eggs\n- tea")
})

test("escapes the entries on the page", () => {
  expect(renderShoppingPage("List", ["<b>tea"])).toContain("<li>&#60;b&#62;tea</li>")
})
