/** The browser button's part of the app. */
export const extension = {
  heading: "Browser button",
  summary:
    "On a computer, one click saves the recipe on any web page and leaves the adverts behind. It also lets Butterdish read links that you paste.",
  install: {
    show: "How to add the button",
    hide: "Hide the steps",
    onComputer: "To add it, open Butterdish on your computer and go to Settings.",
    download: "Download the button",
    getForChrome: "Get it for Chrome or Edge",
    getForFirefox: "Get it for Firefox",
    steps: {
      store: "On your computer, open the button's page and choose “Add”.",
      download: "On your computer, in Chrome or Edge, download the button.",
      unzip:
        "Unzip it: on Windows, right-click it and choose “Extract All”. On a Mac, double-click it. Keep the new folder in Documents.",
      openExtensions:
        "Open a new tab, type chrome://extensions and press Enter. Turn on “Developer mode”.",
      loadUnpacked: "Choose “Load unpacked”, and pick the butterdish-button folder.",
      pin: "Click the jigsaw piece at the top of the browser, then the pin beside Butterdish. A little butter dish appears there.",
      connect:
        "Come back to this page and click the butter dish. If it asks, choose “Connect to this page”.",
      chooseOptions:
        "If you use sync, choose “Connect Google Drive” there too. To read pasted links, choose “Allow reading links”.",
      allowLinks: "To read pasted links, choose “Allow reading links” there too.",
    },
  },
  handoff: {
    fileName: "Recipe from the browser button",
    invalid: "That video could not be opened. Go back to it and click the butter dish again.",
    video: {
      title: "Read this video's recipe?",
      message: "Its description has links. Butterdish may open them to find the written recipe.",
      confirm: "Read the recipe",
    },
  },
} as const
