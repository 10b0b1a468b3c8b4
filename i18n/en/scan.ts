export const scan = {
  pages: {
    heading_one: "Original page",
    heading_other: "Original pages",
    name: "Page {{pageNumber}}",
    enlarge: "Enlarge page {{pageNumber}}",
    picture: "Picture of the page",
    missing: "This picture has not reached this device yet.",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    rotate: "Rotate",
    retake: "Retake",
  },
  sources: {
    camera: "Open the camera",
    cameraAgain: "Photograph more",
    library: "Choose from library",
    pdf: "Choose a PDF",
    dropHint: "You can also drop or paste pictures here.",
    privacy: "The words are read on this device.",
  },
  camera: {
    hint: "Lay the page flat in good light, and fill the frame.",
    capture: "Take the picture",
    captureBack: "Back of the last card",
    denied: {
      heading: "The camera is switched off",
      message:
        "Butterdish needs the camera to photograph your recipe and read its words. You can allow it in settings, or choose a picture that you already have.",
    },
    unavailable: {
      heading: "No camera was found",
      message:
        "This device has no camera, or another app is using it. You can choose a picture that you already have.",
    },
    browserSettings:
      "The settings are behind the small symbol beside this page's address. Allow the camera there, then try again.",
  },
  progress: {
    photo: "Reading your photo…",
    stack: "Reading page {{pageNumber}} of {{pageCount}}…",
    adding: "Adding your pages…",
  },
  photo: {
    intro: "Photograph a card, a clipping or a page, and Butterdish will type it up for you.",
    regionHint: "Tap any marked words to copy them or put them in the recipe.",
    regionTitle: "These words",
    copy: "Copy",
    copyAll: "Copy all the words",
    copied: "Copied",
    copyFailed: "The words could not be copied. Please try again.",
    sendTo: "Or put them in the recipe",
    sent: {
      title: "Used as the title",
      ingredients: "Put in the ingredients",
      steps: "Put in the steps",
      notes: "Put in the notes",
    },
    severalRecipes: "This page has {{recipeCount}} recipes. Which one first?",
    untitled: "Recipe {{number}}",
    useRecipe: "Use this recipe",
    replace: "New photo",
    replaceRequest: {
      title: "Discard this photo?",
      message: "Any recipe that you have already saved from it stays in your box.",
      confirmLabel: "Discard the photo",
      cancelLabel: "Keep it",
    },
  },
  stack: {
    intro:
      "Photograph your cards one after another. You will check each recipe before it is saved.",
    review: "Review recipes",
    pageCount_one: "1 page",
    pageCount_other: "{{count}} pages",
    gridHint: "Tap a page to rotate, retake or remove it.",
    joined: "Goes with page {{pageNumber}}",
    content: {
      unread: "Waiting to be read",
      readable: "Ready",
      blank: "No text found",
      unreadable: "Hard to read",
      failed: "Could not be read",
    },
    pageSaved: "This page has been saved with its recipe.",
    removal: {
      title: "Remove page {{pageNumber}}?",
      confirm: "Remove the page",
      cancel: "Keep it",
    },
    full: {
      heading: "That's {{pageCount}} pages, a full stack",
      message: "Review these, and then you can start a new stack.",
    },
    overflow_one: "1 more page is waiting, and will start your next stack.",
    overflow_other: "{{count}} more pages are waiting, and will start your next stack.",
    discard: "Discard this scan",
    discardRequest: {
      title: "Discard this scan?",
      message: "Recipes that you have accepted stay in your box. All the other pages are deleted.",
      confirmLabel: "Discard the scan",
      cancelLabel: "Keep it",
    },
  },
  resume: {
    message_one: "You have a scan of 1 page that is not finished.",
    message_other: "You have a scan of {{count}} pages that is not finished.",
    action: "Continue your scan",
  },
  review: {
    title: "Review",
    position: "Recipe {{number}} of {{total}}",
    severalPages: "This recipe is on {{pageCount}} pages.",
    accept: "Accept",
    skip: "Skip",
  },
  candidate: {
    blank: {
      heading: "No text found",
      message: "Try again a little closer, in good light.",
    },
    unreadable: {
      heading: "This one is hard to read",
      message:
        "Handwriting is lovely, but Butterdish can seldom make it out. Give it a title and keep it just as it is, or type it out.",
    },
    readable: {
      heading: "No recipe found",
      message: "There are words here, but they don't look like ingredients or steps.",
    },
    failed: {
      heading: "This page could not be read",
      message: "Something went wrong while reading it. Your picture is safe.",
    },
    faintWriting: "If the writing is just faint, you can keep it anyway.",
    saveAsImage: "Keep as a picture",
    imageOnlyRequest: {
      title: "Keep only the picture?",
      message: "The recipe is saved with its title and picture, without the words that were read.",
      confirmLabel: "Keep only the picture",
    },
    typeBeside: "Type it beside the card",
    partlyRead: "One of these pages could not be read. Its picture is kept with the recipe.",
    editing: "You were in the middle of editing this recipe.",
  },
  doubtful: {
    strip: "This line on the original page",
    useFraction: "Change to {{sign}}",
    count_one: "1 amount to check below",
    count_other: "{{count}} amounts to check below",
    steps: "A number in these steps may have been misread.",
    confirmSteps: "They are right",
  },
  regroup: {
    title: "Split/Merge pages",
    splitLabel: "Split at page {{pageNumber}}",
    mergeLabel: "Merge with page {{pageNumber}}",
    help: {
      mergePrevious: "This recipe starts on that page.",
      mergeSaved: "This is the rest of “{{title}}”, which you have saved.",
      split: "A different recipe starts there.",
      mergeNext: "This recipe carries on there.",
    },
    none: "The pages beside this one have already been saved with other recipes.",
  },
  summary: {
    saved_zero: "No recipes saved",
    saved_one: "1 recipe is in your box",
    saved_other: "{{count}} recipes are in your box",
    skipped_one: "You skipped 1. Its pages are cleared when you finish.",
    skipped_other: "You skipped {{count}}. Their pages are cleared when you finish.",
    finish: "Finish",
    nextStack: "Start a new stack",
    reopen: "See what I skipped",
  },
  failure: {
    unavailable:
      "Butterdish needs the internet once, to get ready for reading pictures. Your pages are safe. Please connect and try again.",
    "damaged-pdf": "Some or all of that PDF could not be opened. Try scanning or saving it again.",
    "encrypted-pdf": "That PDF has a password. Save a copy without one, and choose that.",
    "too-large":
      "That file is too big. Butterdish takes up to {{pageCount}} pages and {{megabytes}} MB at a time.",
  },
} as const
