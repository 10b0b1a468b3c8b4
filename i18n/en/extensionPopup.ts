/** The extension's own pages. They are built without i18next, so this is not part of `en`. */
export const extensionPopup = {
  name: "Butterdish",
  description: "One click saves the recipe on a web page to your own recipe box.",
  tooltip: "Save this recipe to Butterdish",
  settings: "Settings",
  openApp: "Open Butterdish",
  reading: "Reading this page…",
  saving: "Saving…",
  signingIn: "Finish signing in, in the Google window.",
  picture: "The recipe's picture",
  ingredientCount: { one: "1 ingredient", other: "{{count}} ingredients" },
  stepCount: { one: "1 step", other: "{{count}} steps" },
  saved: {
    heading: "Saved to your Recipe Box",
    message: "It will appear in Butterdish the next time that it syncs.",
    repeatMessage: "You saved this one earlier, so it has not been added twice.",
    repeat: "Save it again",
  },
  opened: {
    heading: "Opened in Butterdish",
    message: "Choose “Add all” there to keep it.",
    repeatMessage: "It is already open in another tab. Choose “Add all” there to keep it.",
    repeat: "Open it again",
  },
  waiting: {
    heading: "Waiting to be saved",
    offline: "You seem to be offline. It is kept here, and will be saved when you are online.",
    unauthorized: "It is kept here. Google needs you to sign in again.",
    "drive-full": "Your Google Drive is full. It is kept here until you free some space.",
    "api-disabled":
      "It is kept here. Google Drive has not been switched on for this button, so please tell the person who set it up.",
    "not-connected":
      "It is kept here. Open your Butterdish page and click this button there, just once, to connect the two.",
    other: "Google Drive did not answer. It is kept here, and the button will keep trying.",
  },
  noRecipe: {
    heading: "No recipe on this page",
    withSelection: "You can save the text that you selected, or only the link.",
    withoutSelection: "If you can see one, select its text and click this button again.",
    saveSelection: "Save the selected text",
    saveLink: "Save only the link",
  },
  notices: {
    "unreadable-page": {
      heading: "This page can't be read",
      message: "Open a recipe on a website, then click this button again.",
    },
    "too-long": {
      heading: "That is too long for one recipe",
      message: "Select just the recipe's text, then click this button again.",
    },
    "video-opened": {
      heading: "Opened in Butterdish",
      message: "Butterdish is looking for this video's recipe.",
    },
    "video-not-connected": {
      heading: "Connect to Butterdish first",
      message:
        "Open your Butterdish page and click this button there. Then come back to this video and click it again.",
    },
    failed: {
      heading: "That didn't work",
      message: "Please click the button again. If this computer is full, free some space first.",
    },
  },
  setup: {
    heading: "Button settings",
    waitingCount: {
      one: "1 recipe is waiting to be saved",
      other: "{{count}} recipes are waiting to be saved",
    },
    app: {
      heading: "Your Butterdish page",
      connected: "Connected to {{host}}. Click the butter dish on any recipe to save it.",
      offer: "Is {{host}} your Butterdish? The recipes that you save will open there.",
      missing:
        "Open your Butterdish page, then click the butter dish at the top of the browser. If it is not there, click the jigsaw piece and pin Butterdish.",
      connect: "Connect to this page",
      disconnect: "Forget that page",
    },
    drive: {
      heading: "Google Drive",
      connected: "Recipes go to the Recipe Box of {{email}}.",
      missing: "If you use sync, connect the same account, and saving takes only one click.",
      connect: "Connect Google Drive",
      disconnect: "Disconnect Google Drive",
    },
    links: {
      heading: "Pasted links",
      allowed: "Butterdish can read the links that you paste into it.",
      missing:
        "Your browser will ask about all websites. Only recipes and pictures are fetched, without your logins.",
      allow: "Allow reading links",
      forbid: "Stop reading links",
    },
  },
} as const
