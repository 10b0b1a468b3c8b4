export const settings = {
  reading: "Reading",
  textSize: {
    label: "Text size",
    standard: "Standard",
    large: "Large",
    larger: "Larger",
    largest: "Largest",
  },
  appearance: { label: "Colours", system: "Like my device", light: "Light", dark: "Dark" },
  measurementSystem: { label: "Measures", original: "As written", us: "US", metric: "Metric" },
  measurementHelp:
    "US and Metric show that measure beside the original. Your recipes don't change.",
  library: "Your box",
  about: "About Butterdish",
  privacy:
    "Your recipes are kept on this device, and in your own Google Drive if you turn on sync. There is no account, no advertising and no tracking.",
  trash: {
    title: "Recently deleted",
    help: "Deleted recipes wait here for {{days}} days",
    deletedAt: "Deleted {{date}}",
    restore: "Bring back",
    restoreLabel: "Bring back {{title}}",
    restored: "“{{title}}” is back in your box",
    empty: "Nothing has been deleted lately",
  },
} as const
