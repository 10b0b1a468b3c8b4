import { expect, test } from "vitest"

import { extractLines, extractText } from "./extractText"
import { findElements, hasClass } from "./findElements"
import { parseElementAt, parseHtml } from "./parseHtml"

test.each([
  ["<p>Sift\n  the <b>flour</b>.</p><p>Stir.", ["Sift the flour.", "Stir."]],
  ["1 egg<br>2 pears<br><br>", ["1 egg", "2 pears"]],
  ["<ul><li>&frac12; lemon<li>Salt &amp; pepper</ul>", ["½ lemon", "Salt & pepper"]],
  ["<table><tr><td>2</td><td>eggs</td></tr></table>", ["2 eggs"]],
  ["<pre>1 egg\n2 pears</pre>", ["1 egg", "2 pears"]],
  ["<style>p {}</style><script>run()</script><!-- draft -->Stir.", ["Stir."]],
  ["1<sup>1</sup>/<sub>2</sub> cups", ["1 1/2 cups"]],
  ["1<sup>1/2</sup> cups", ["1 1/2 cups"]],
  ['<i class="amount">2</i><i class="unit">cups</i><i class="name">oats</i>', ["2 cups oats"]],
  ["<span>Pre</span><span>heat</span>", ["Preheat"]],
])("%j has the lines %j", (html, expected) => {
  expect(extractLines(parseHtml(html))).toEqual(expected)
})

test("text survives nesting deeper than the call stack", () => {
  expect(extractLines(parseHtml(`${"<div>".repeat(50_000)}Stir.`))).toEqual(["Stir."])
})

test("findElements lists only the outermost matches", () => {
  const root = parseHtml(
    '<i class="a b">1<i class="b">2</i></i><i class="bb">3</i><i class="b">4</i>',
  )
  const elements = findElements(root, (element) => hasClass(element, "b"))
  expect(elements.map((element) => extractText(element))).toEqual(["12", "4"])
})

test("parseElementAt stops at the end of the element", () => {
  const html = "<p>Before</p><div><div>One</div>Two</div><p>After</p>"
  expect(extractLines(parseElementAt(html, html.indexOf("<div>")).root)).toEqual(["One", "Two"])
})
