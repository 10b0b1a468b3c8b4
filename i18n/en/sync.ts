const DRIVE_PROBLEM =
  "Google Drive could not finish just now. Your recipes are safe on this device, and Butterdish will try again."

export const sync = {
  heading: "Sync",
  toggle: "Sync with Google Drive",
  toggleHelp: "The same recipes on your phone, tablet and computer",
  privacy:
    "They are kept in a Drive folder named “Recipe Box”. Butterdish cannot see anything else in your Drive.",
  notSetUp:
    "Sync is not set up in this copy of Butterdish. Everything else works, and your recipes are kept on this device.",
  connecting: "Finish signing in, in the Google window.",
  turnedOff: "Sync is off. All your recipes are still here.",
  account: "Google account",
  lastSync: "Last synced",
  neverSynced: "Not yet",
  waiting: "Waiting to sync",
  changeCount_one: "1 change",
  changeCount_other: "{{count}} changes",
  syncNow: "Sync now",
  syncing: "Syncing…",
  upToDate: "Your box is up to date",
  reconnect: "Reconnect",
  progress: {
    category: "Categories: {{completedCount}} of {{totalCount}}",
    shoppingItem: "Shopping list: {{completedCount}} of {{totalCount}}",
    recipe: "Recipes: {{completedCount}} of {{totalCount}}",
    image: "Pictures: {{completedCount}} of {{totalCount}}",
  },
  arrival: {
    added_one: "“{{title}}” has arrived in your box",
    added_other: "{{count}} recipes have arrived in your box",
    updated_one: "“{{title}}” has been updated",
    updated_other: "{{count}} recipes have been updated",
  },
  accountChange: {
    title: "Use a different Google account?",
    message:
      "This box last synced with {{previous}}. Carrying on copies all your recipes into the Google Drive of {{next}}, and adds any recipes kept there to this box.",
    confirm: "Copy my recipes",
  },
  signInFailure: {
    "scope-denied":
      "Butterdish was not given access to Google Drive. Please try again, and tick the box for Google Drive.",
    "popup-blocked":
      "Your browser blocked the Google window. Allow pop-ups for this page, then try again.",
    "play-services-missing":
      "Sync needs Google Play services, which is missing or out of date on this device.",
    other: "Signing in to Google didn't work. Check that you are online, then try again.",
  },
  failureTitle: {
    offline: "Will sync when online",
    "token-expired": "Sync is paused",
    other: "Sync didn't finish",
  },
  failure: {
    offline: "Everything you change is kept on this device until then.",
    "token-expired":
      "In a browser, Google asks for one click each hour. Your changes are safe here.",
    unauthorized: "Google needs you to sign in again. Your recipes are safe on this device.",
    "drive-full":
      "Your Google Drive is full. Your recipes are safe on this device, and will sync once you free some space in Drive.",
    timeout: DRIVE_PROBLEM,
    unavailable: DRIVE_PROBLEM,
    "not-found": DRIVE_PROBLEM,
    rejected: DRIVE_PROBLEM,
    "api-disabled":
      "Google Drive has not been switched on for this copy of Butterdish. Please tell the person who set it up.",
    "storage-full": "This device is full. Free some space, then try again.",
    "storage-error": "What arrived could not be saved on this device. Please try again.",
  },
  invalidFiles_one:
    "One file in your “Recipe Box” folder could not be read, and has been left as it is.",
  invalidFiles_other:
    "{{count}} files in your “Recipe Box” folder could not be read, and have been left as they are.",
} as const
