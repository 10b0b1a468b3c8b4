import { expect, test } from "vitest"

import { decodeHtml } from "./decodeHtml"

test.each([
  ["UTF-8 by default", "<p>Crème ½", "utf8", undefined],
  ["the header's charset", "<p>Crème ½", "latin1", "text/html; charset=ISO-8859-1"],
  ["a quoted charset", "<p>Crème ½", "latin1", 'text/html;Charset="windows-1252"'],
  ["a meta tag's charset", '<meta charset="windows-1252">Crème ½', "latin1", "text/html"],
  [
    "the header before a meta tag",
    '<meta charset="latin1">Crème',
    "utf8",
    "text/html; charset=utf-8",
  ],
  ["UTF-8 for an unknown charset", "<p>Crème ½", "utf8", "text/html; charset=none"],
])("uses %s", (_, html, encoding, contentType) => {
  expect(decodeHtml(Buffer.from(html, encoding), contentType)).toBe(html)
})

test("a byte order mark overrides the header", () => {
  const bytes = Buffer.from("\ufeffCrème", "utf16le")
  expect(decodeHtml(bytes, "text/html; charset=utf-8")).toBe("Crème")
})
