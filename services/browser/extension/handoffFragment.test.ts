import fc from "fast-check"
import { expect, it } from "vitest"
import { formatHandoffFragment, parseHandoffFragment } from "./handoffFragment"

it("carries any text through a URL unchanged", () => {
  const text = fc.string({ unit: "grapheme" })
  const url = fc.constant("https://youtu.be/abcdefghijk")
  const handoffs = fc.oneof(
    fc.record({ kind: fc.constant("bundle"), json: text }),
    fc.record({ kind: fc.constant("video"), url, title: text, description: text }),
  )
  fc.assert(
    fc.property(handoffs, (handoff) => {
      const { hash } = new URL(`https://box.example/${formatHandoffFragment(handoff)}`)
      expect(parseHandoffFragment(hash)).toEqual(handoff)
    }),
    { seed: 1 },
  )
})

it.each(["", "#top", "#access_token=abc&state=1"])('leaves the fragment "%s" alone', (fragment) => {
  expect(parseHandoffFragment(fragment)).toBeUndefined()
})

it.each([
  ["https://www.youtube.com/shorts/abcdefghijk", "video"],
  ["https://www.tiktok.com/@cook/video/123", "video"],
  ["https://www.instagram.com/reel/Abc/", "video"],
  ["https://www.facebook.com/watch/?v=123", "video"],
  ["https://vimeo.com/123", "video"],
  ["https://www.youtube.com/@cook", "invalid"],
  ["https://www.facebook.com/groups/baking", "invalid"],
  ["https://www.facebook.com/l.php?u=https://recipes.example/", "invalid"],
  ["https://youtube.com.example/watch?v=abcdefghijk", "invalid"],
  ["https://recipes.example/", "invalid"],
  ["not a link", "invalid"],
])("reads a handoff of %s as %s", (video, expected) => {
  expect(parseHandoffFragment(`#${new URLSearchParams({ video })}`)?.kind).toBe(expected)
})
