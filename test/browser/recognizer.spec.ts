import { expect, test } from "@playwright/test"
import { readPhotos } from "@/scripts/read/readPhotos"

const INGREDIENTS = ["1½ cups oats", "¾ cup honey", "⅓ cup butter", "¼ teaspoon salt", "12 dates"]

test("the recogniser reads the fraction signs on a card photographed sideways", async ({
  page,
}, testInfo) => {
  await page.setContent(`
    <body style="margin: 40px; font: 28px/1.4 serif; writing-mode: sideways-rl">
      <b>Honey Oat Bars</b><br>${INGREDIENTS.join("<br>")}<br>Mix and bake for 20 minutes.
    </body>`)
  const photoPath = testInfo.outputPath("card.png")
  await page.screenshot({ path: photoPath, fullPage: true })

  expect(await readPhotos([photoPath])).toMatchObject([
    [
      {
        title: "Honey Oat Bars",
        ingredients: INGREDIENTS,
        steps: ["Mix and bake for 20 minutes."],
      },
    ],
  ])
})
