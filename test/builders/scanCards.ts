import { mergeBoxes } from "@/kitchen/reading/photo/geometry"
import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"

/** Lays out a card with one block for each paragraph. A first line that starts with "# " is larger. */
export function layOutCard(text: string, confidence = 0.98): RecognizedPage {
  let y = 20
  const blocks = text
    .split("\n\n")
    .filter(Boolean)
    .map((paragraph) => {
      y += 30
      const lines = paragraph.split("\n").map((line) => {
        const height = line.startsWith("# ") ? 48 : 30
        const lineText = line.replace(/^# /, "")
        const box = { x: 60, y, width: lineText.length * height * 0.48, height }
        y += height + 8
        return { text: lineText, box, confidence }
      })
      return { box: mergeBoxes(lines.map(({ box }) => box)), lines }
    })
  return { width: 720, height: Math.max(448, y + 40), blocks }
}

const SCONES_TEXT =
  "# Cheese Scones\n\n2 cups flour\n½ cup grated cheese\n3 eggs\n\nMix everything into a soft dough.\nBake for 15 minutes."
const SOUP_TEXT =
  "# Carrot Soup\n\n6 carrots\n2 onions\n4 cups stock\n\nSimmer the vegetables until soft.\nBlend until smooth."

export const CARDS = {
  scones: layOutCard(SCONES_TEXT),
  soup: layOutCard(SOUP_TEXT),
  /** The scones as a recogniser with no fraction signs reads them. */
  misreadScones: layOutCard(SCONES_TEXT.replace("½", "%")),
  back: layOutCard("Cool on a wire rack for 10 minutes.\nServe warm with butter."),
  twoRecipes: layOutCard(`${SCONES_TEXT}\n\n${SOUP_TEXT}`),
  handwritten: layOutCard("# Oot Bcws\n\n2 cupe oatz\nlrgkt sugcw\n\nMuy wdl ond bake", 0.6),
  blank: layOutCard(""),
}
