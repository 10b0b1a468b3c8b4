export const PAGE_URL = "https://bakes.example/lemon-loaf"
export const VIDEO_URL = "https://www.youtube.com/watch?v=abcDEF12345"
export const PLAYER_URL = "https://www.youtube.com/youtubei/v1/player"
export const CAPTIONS_URL = "https://www.youtube.com/api/timedtext"
export const THUMBNAIL_URL = "https://thumbnails.example/large.png"

export const LOAF_INGREDIENTS = ["2 cups flour", "1 cup sugar", "3 eggs", "1 lemon"]
export const LOAF_STEPS = ["Beat everything together.", "Bake for 50 minutes."]
export const LOAF_TEXT = ["Ingredients", ...LOAF_INGREDIENTS, "", "Method", ...LOAF_STEPS].join(
  "\n",
)
export const LOAF_CUES = [
  "[Music] hello again today it's a loaf you want two cups",
  "of flour and a cup of sugar then three eggs and one lemon",
  "beat it all together and bake for 50 minutes",
]

export function createRecipePage(fields: object = {}) {
  const recipe = {
    "@type": "Recipe",
    name: "Lemon Loaf",
    recipeYield: "4",
    recipeIngredient: LOAF_INGREDIENTS,
    recipeInstructions: LOAF_STEPS,
    ...fields,
  }
  return `<script type="application/ld+json">${JSON.stringify(recipe)}</script><p>Buy our tins!</p>`
}

export function createCaptionsXml(cues = LOAF_CUES) {
  const paragraphs = cues.map((cue, index) => `<p t="${index * 2000}" d="2000">${cue}</p>`)
  return `<?xml version="1.0"?><timedtext format="3"><body>${paragraphs.join("")}</body></timedtext>`
}

export function createPlayerResponse({
  title = "Easy Lemon Loaf | The Home Kitchen",
  description = "",
  captionTracks = [{ baseUrl: `${CAPTIONS_URL}?lang=en`, languageCode: "en" }] as object[],
} = {}) {
  return {
    playabilityStatus: { status: "OK" },
    captions: { playerCaptionsTracklistRenderer: { captionTracks } },
    videoDetails: {
      title,
      shortDescription: description,
      thumbnail: {
        thumbnails: [{ url: "https://thumbnails.example/small.png" }, { url: THUMBNAIL_URL }],
      },
    },
  }
}

export const BOT_CHECK_RESPONSE = { playabilityStatus: { status: "LOGIN_REQUIRED" } }

/** The reply of a language model that reads `LOAF_CUES` correctly. */
export function createModelReply(instructions: string) {
  const lines = instructions.includes("each ingredient") ? LOAF_INGREDIENTS : LOAF_STEPS
  return JSON.stringify({ lines })
}
