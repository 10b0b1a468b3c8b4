import { strFromU8 } from "fflate"
import { describe, expect, it } from "vitest"
import {
  createOpenedFile,
  createPaprikaExport,
  createZip,
  memoryEnvironment,
  readContent,
  readRecipes,
} from "@/test/builders/exportFiles"
import * as texts from "@/test/builders/exportTexts"
import { createDraft } from "@/test/builders/recipe"
import { MAX_ARCHIVE_DEPTH, MAX_DOCUMENT_SIZE, MAX_RECIPE_COUNT } from "./archive/limits"
import { MANIFEST_NAME } from "./backup/backupFormat"
import type { ImportItem } from "./documentItems"
import { readFiles } from "./readFiles"

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff])
const PAPRIKA_EXPORT = createPaprikaExport([createDraft()])

function createImage(label: string) {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(label)])
}

function encodeImage(label: string) {
  return createImage(label).toString("base64")
}

async function readImageLabels(item: ImportItem) {
  const labels = []
  for (const { readImage } of [item, ...item.pages]) {
    const bytes = await readImage?.()
    labels.push(bytes && strFromU8(bytes.subarray(JPEG_SIGNATURE.length)))
  }
  return labels
}

function nestInZips(content: string, depth: number): Uint8Array {
  return createZip({ inner: depth === 1 ? content : nestInZips(content, depth - 1) })
}

describe("images", () => {
  const main = createImage("main")
  const cases: [string, Record<string, string | object>, string[]][] = [
    ["Paprika", { a: { uid: "1", name: "A", photo_data: encodeImage("main") } }, ["main"]],
    [
      "Paprika with a full-size photo",
      {
        a: {
          uid: "1",
          name: "A",
          photo_data: encodeImage("thumbnail"),
          photo_large: "2.jpg",
          photos: [
            { filename: "1.jpg", data: encodeImage("card") },
            { filename: "2.jpg", data: encodeImage("main") },
          ],
        },
      },
      ["main", "card"],
    ],
    [
      "Mela",
      { a: { title: "A", instructions: "", images: ["main", "card"].map(encodeImage) } },
      ["main", "card"],
    ],
    [
      "Crouton",
      { a: { name: "A", folderIDs: [], images: [encodeImage("main").replace(/.{4}/, "$&\n")] } },
      ["main"],
    ],
    [
      "schema.org",
      {
        a: { "@type": "Recipe", name: "A", image: `data:image/jpeg;base64,${encodeImage("main")}` },
      },
      ["main"],
    ],
    [
      "Nextcloud",
      {
        "A/recipe.json": { "@type": "Recipe", name: "A" },
        "A/full.jpg": main,
        "A/thumb.jpg": createImage("thumbnail"),
      },
      ["main"],
    ],
    [
      "Recipe Keeper",
      {
        "recipes.html": texts.RECIPE_KEEPER_HTML,
        "images/tart_0.jpg": main,
        "images\\tart_1.jpg": createImage("card"),
      },
      ["main", "card"],
    ],
    [
      "Copy Me That",
      { "recipes.html": texts.COPY_ME_THAT_HTML, "Images/Bean.JPG": main },
      ["main"],
    ],
    [
      "Paprika HTML",
      {
        "index.html": "<html><a>Pea Soup</a>",
        "Recipes/Pea Soup.html": texts.PAPRIKA_HTML,
        "Recipes/Images/A B/soup.jpg": main,
        "Recipes/style.css": "p {}",
      },
      ["main"],
    ],
    ["MasterCook", { "a.mx2": texts.MASTERCOOK_XML, "Oat Biscuits.jpg": main }, ["main"]],
    [
      "a bundle",
      {
        a: {
          version: 1,
          recipes: [{ id: "a", title: "A", ingredients: [], steps: [] }],
          images: [{ recipeId: "a", imageBase64: encodeImage("main") }],
          pages: [{ recipeId: "a", imageBase64: encodeImage("card") }],
        },
      },
      ["main", "card"],
    ],
  ]

  it.each(cases)("reads those of %s", async (_name, files, expected) => {
    const { items } = await readRecipes(createZip(files))
    expect(await readImageLabels(items[0])).toEqual(expected)
  })

  it.each(cases)(
    "reads those of %s, zipped again in a folder on a Mac",
    async (_name, files, expected) => {
      const entries = Object.entries(files).flatMap(([name, content]) => [
        [`Export/${name}`, content],
        [`__MACOSX/Export/._${name}`, "metadata"],
      ])
      const { items, skipped } = await readRecipes(
        createZip({ "Export/.DS_Store": "\0", ...Object.fromEntries(entries) }),
      )
      expect({ labels: await Promise.all(items.map(readImageLabels)), skipped }).toEqual({
        labels: [expected],
        skipped: [],
      })
    },
  )

  it("gives each recipe its own image", async () => {
    const drafts = [createDraft(), createDraft(), createDraft()]
    const { items } = await readRecipes(
      createPaprikaExport(drafts, (index) => encodeImage(`${index}`)),
    )
    expect(await Promise.all(items.map(readImageLabels))).toEqual([["0"], ["1"], ["2"]])
  })

  it("counts the images that a page names and the file lacks", async () => {
    const { items } = await readRecipes(texts.RECIPE_KEEPER_HTML)
    expect(items[0]).toMatchObject({ readImage: undefined, pages: [], missingImageCount: 2 })
  })
})

describe("archives", () => {
  it("reads an export that is inside another zip", async () => {
    const { drafts } = await readRecipes(createZip({ "Export/All.paprikarecipes": PAPRIKA_EXPORT }))
    expect(drafts).toMatchObject([{ title: "Lemon Loaf" }])
  })

  it("lists what it skips, and why", async () => {
    const { skipped } = await readRecipes(
      createZip({
        "good.txt": texts.PLAIN_TEXT,
        "notes/letter.txt": "Dear Jo",
        "torn.json": '{"name": "To',
        "book.pdf": "%PDF-1.4",
        "card.jpg": createImage("card"),
      }),
    )
    expect(skipped).toEqual([
      { name: "letter.txt", reason: "unrecognized" },
      { name: "torn.json", reason: "damaged" },
      { name: "book.pdf", reason: "image-or-pdf" },
      { name: "card.jpg", reason: "image-or-pdf" },
    ])
  })

  it("reads several files in order, whatever their names", async () => {
    const files = [
      createOpenedFile(PAPRIKA_EXPORT, "a.txt"),
      createOpenedFile(texts.PLAIN_TEXT, "b.zip"),
    ]
    expect(await readFiles(files, memoryEnvironment)).toMatchObject({
      items: [{ draft: { title: "Lemon Loaf" } }, { draft: { title: "Rice Pudding" } }],
    })
  })

  it("reports progress that never goes back", async () => {
    const fractions: number[] = []
    const file = createOpenedFile(
      createZip({ a: createPaprikaExport([createDraft(), createDraft()]), b: texts.PLAIN_TEXT }),
    )
    await readFiles([file], {
      ...memoryEnvironment,
      reportProgress: async (fraction) => void fractions.push(fraction),
    })
    expect(fractions.filter((fraction, index) => fraction !== fractions[index - 1])).toEqual([
      0, 0.25, 0.5,
    ])
  })

  it.each([
    ["by itself", createZip({ [MANIFEST_NAME]: {}, "recipes.html": texts.WEB_PAGE_HTML })],
    ["inside another zip", createZip({ "backup.zip": createZip({ [MANIFEST_NAME]: {} }) })],
  ])("recognises a backup %s", async (_name, content) => {
    expect((await readContent(content)).kind).toBe("backup")
  })

  it("reads up to the nesting limit", async () => {
    expect((await readContent(nestInZips(texts.PLAIN_TEXT, MAX_ARCHIVE_DEPTH))).kind).toBe("ok")
  })
})

describe("refusals", () => {
  it.each([
    ["a photo", createImage("dinner"), "image-or-pdf"],
    ["a truncated zip", PAPRIKA_EXPORT.subarray(0, 100), "damaged"],
    [
      "a word processor's zip",
      createZip({ "word/document.xml": "<?xml?><w:p/>", "logo.jpg": createImage("logo") }),
      "unrecognized",
    ],
    [
      "zips past the nesting limit",
      nestInZips(texts.PLAIN_TEXT, MAX_ARCHIVE_DEPTH + 1),
      "too-deep",
    ],
    ["too many recipes", Array(MAX_RECIPE_COUNT + 1).fill({ uid: "1", name: "A" }), "too-large"],
  ])("gives the reason for %s", async (_name, content, reason) => {
    expect(await readContent(content)).toEqual({ kind: "refused", reason })
  })

  it("refuses an oversized document from its size alone", async () => {
    const file = { ...createOpenedFile(texts.PLAIN_TEXT), size: MAX_DOCUMENT_SIZE + 1 }
    expect(await readFiles([file], memoryEnvironment)).toEqual({
      kind: "refused",
      reason: "too-large",
    })
  })
})
