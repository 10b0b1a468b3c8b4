export const importing = {
  web: {
    title: "From a Web link",
    summary: "Copy the link of a recipe page, and paste it here.",
  },
  video: {
    title: "From a Video link",
    summary:
      "Copy the link of a video on YouTube, TikTok, Instagram, Facebook or Vimeo, and paste it here.",
  },
  linkLabel: "Link",
  paste: "Paste",
  submit: "Get the recipe",
  invalidLink: "That isn't a link. Links usually start with www or https.",
  missingLink: "Paste a link here first.",
  emptyClipboard: "There was nothing to paste. Copy it again, or paste straight into the box.",
  stages: {
    page: "Reading the page…",
    picture: "Fetching the picture…",
    linkedRecipe: "Looking for written recipe…",
    description: "Reading description…",
    modelDownload: "Downloading the recipe writer…",
    captions: "Writing from captions…",
  },
  duplicate: {
    title: "Already in your box",
    message: "You saved this link as “{{title}}”.",
    open: "Open it",
    importAgain: "Add it again",
  },
  modelDownload: {
    title: "Download the recipe writer?",
    message:
      "This video has no written recipe. Your browser can write one from what the cook says, after a one-time download of several gigabytes. The writing happens on this device.",
    confirm: "Download",
    cancel: "Not now",
  },
  blocked: {
    "cross-origin-blocked": {
      heading: "Your browser can't read that page from here",
      message:
        "Browsers stop one website from reading another. Open the page and copy the recipe, then come back and paste it. Or use the Butterdish browser button, which saves a recipe in one click.",
    },
    "description-withheld": {
      heading: "That site won't hand over the description",
      message:
        "You can still see it yourself. Open the video and copy its description, then come back and paste it.",
    },
    pasteText: { web: "Paste the recipe", video: "Paste the description" },
    openLink: { web: "Open the page", video: "Open the video" },
    browserButton: "See the browser button in Settings",
    addByHand: "Add it by hand",
  },
  failures: {
    "cannot-write": "Can't write this one automatically — add it by hand",
    withLinkKept: "{{reason}} The link is kept, so you can add the recipe by hand.",
    "no-recipe": "No recipe was found on that page.",
    "not-a-page": "That link leads to a file, such as a PDF or a picture, and not to a web page.",
    timeout: "That website took too long to answer.",
    "too-large": "That page is too big to read.",
    "network-error":
      "That website could not be reached. Check the link and your internet connection.",
    "forbidden-url": "That link leads somewhere that isn't safe to open.",
    "video-unavailable": "That video is private or has been removed.",
    missing: "That page is no longer there.",
    refused: "That website doesn't let apps read its pages.",
    serverError: "That website isn't working just now.",
  },
  writtenRecipeNote: "Written recipe: {{url}}",
  text: {
    title: "Paste a whole recipe",
    summary: "Copy a recipe from an e-mail, a message or a page, and paste it all here.",
    descriptionTitle: "Paste the description",
    sourceSummary:
      "Paste the words that you copied from {{host}}. The link is kept with the recipe.",
    label: "Recipe text",
    submit: "Read the recipe",
    missing: "Paste the recipe here first.",
    tooLong: "That is too much text for one recipe. Copy just the recipe, and try again.",
    noRecipe: "No ingredients or steps were found in that text, so it is all under Notes.",
    discard: {
      title: "Leave without reading it?",
      message: "The text that you pasted has not been saved.",
      confirm: "Leave",
      cancel: "Stay",
    },
  },
} as const
