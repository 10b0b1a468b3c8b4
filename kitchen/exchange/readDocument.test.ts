import { describe, expect, it } from "vitest"
import { encodeContent } from "@/test/builders/exportFiles"
import * as texts from "@/test/builders/exportTexts"
import { MAX_RECIPE_TEXT_LENGTH } from "../recipe/limits"
import { MAX_MARKUP_LENGTH } from "./archive/limits"
import { readDocument } from "./readDocument"

function listSkipReasons(content: Parameters<typeof encodeContent>[0]) {
  return readDocument(encodeContent(content)).skipped.map(({ reason }) => reason)
}

describe("encodings", () => {
  describe.each(["utf8", "utf16le"] as const)("%s with a byte order mark", (encoding) => {
    it.each(Object.entries(texts))("reads %s", (_name, text) => {
      expect(readDocument(Buffer.from(`\ufeff${text}`, encoding))).toEqual(
        readDocument(encodeContent(text)),
      )
    })
  })

  it.each([
    ["Meal-Master", texts.MEAL_MASTER_TEXT],
    ["MasterCook text", texts.MASTERCOOK_TEXT],
    ["MasterCook XML", texts.MASTERCOOK_XML],
    [
      "a page that declares it",
      texts.WEB_PAGE_HTML.replace("<head>", '<head><meta charset="latin1">'),
    ],
  ])("reads %s in Windows-1252", (_name, text) => {
    expect(readDocument(Buffer.from(text, "latin1"))).toEqual(readDocument(encodeContent(text)))
  })

  it.each([
    ["plain text", texts.PLAIN_TEXT],
    ["a page that declares nothing", texts.WEB_PAGE_HTML],
    ["JSON", JSON.stringify({ uid: "1", name: "Tea", ingredients: "½ cup milk" })],
    ["a DOS fraction", texts.MEAL_MASTER_TEXT.replace("1/2 c", "  \xab c")],
    ["a DOS accent", texts.MEAL_MASTER_TEXT.replace("Toss", "Saut\x82")],
  ])("names the cause for %s that would be misdecoded", (_name, text) => {
    expect(listSkipReasons(Buffer.from(text, "latin1"))).toEqual(["wrong-encoding"])
  })

  it("keeps the recipes of a misdecoded file that are plain ASCII", () => {
    const content = readDocument(
      Buffer.from(texts.PLAN_TO_EAT_CSV.replace("Café", "Hot"), "latin1"),
    )
    expect(content).toMatchObject({
      recipes: [{ draft: { title: "Hot Toast" } }],
      skipped: [{ name: "Soda Bread", reason: "wrong-encoding" }],
    })
  })

  it("marks a recipe for review where the other app had already lost a character", () => {
    const { recipes } = readDocument(
      encodeContent({ uid: "1", name: "Tea", ingredients: "\ufffd cup milk" }),
    )
    expect(recipes[0].draft).toMatchObject({ ingredients: ["\ufffd cup milk"], needsReview: true })
  })
})

describe("skipped documents", () => {
  it.each([
    ["an empty file", "", "unrecognized"],
    ["a letter", "Dear Jo,\nSee you on Tuesday.", "unrecognized"],
    ["unrelated JSON", { name: "package", version: "1.0.0" }, "unrecognized"],
    ["an unknown app's JSON", { name: "Tea", directions: [{ text: "Pour." }] }, "unrecognized"],
    ["binary data", `\0\x01\0\n${texts.PLAIN_TEXT}`, "unrecognized"],
    ["rich text", `{\\rtf1\n${texts.PLAIN_TEXT}}`, "unrecognized"],
    ["truncated JSON", '{"version": 1, "recipes": [', "damaged"],
    ["a blank recipe", { uid: "1", name: "" }, "empty"],
    [
      "an overlong recipe",
      { uid: "1", name: "Saga", notes: "a".repeat(MAX_RECIPE_TEXT_LENGTH) },
      "too-long",
    ],
    ["an overlong text", texts.PLAIN_TEXT.padEnd(MAX_RECIPE_TEXT_LENGTH + 1, "Stir. "), "too-long"],
    ["deeply nested XML", `<RcpE name="A">${"<IngR>".repeat(10_000)}</RcpE>`, "too-long"],
    ["an oversized page", "<html>".padEnd(MAX_MARKUP_LENGTH + 1), "too-large"],
  ])("gives the reason for %s", (_name, content, reason) => {
    expect(listSkipReasons(content)).toEqual([reason])
  })
})
