import type { Page } from "@playwright/test"

/** Records the browser's real wake locks. The result counts those that are held. */
export async function watchWakeLocks(page: Page) {
  await page.addInitScript(`{
    const request = navigator.wakeLock.request.bind(navigator.wakeLock)
    window.wakeLocks = []
    navigator.wakeLock.request = async (type) => {
      const lock = await request(type)
      wakeLocks.push(lock)
      return lock
    }
  }`)
  return () => page.evaluate("wakeLocks.filter((lock) => !lock.released).length")
}

/** Does what a browser does for a tab that is hidden and shown again, which headless ones are not. */
export async function simulateTabSwitch(page: Page) {
  await page.evaluate("Promise.all(wakeLocks.map((lock) => lock.release()))")
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))
}

/** Records the real audio elements. The result tells whether one is playing. */
export async function watchAudio(page: Page) {
  await page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype
    window.audioElements = []
    HTMLMediaElement.prototype.play = function () {
      audioElements.push(this)
      return play.call(this)
    }
  }`)
  return () =>
    page.evaluate("audioElements.some((audio) => !audio.paused && audio.currentTime > 0)")
}

/** Makes the page report itself as hidden. The result lists the titles of its real notifications. */
export async function watchHiddenTabNotifications(page: Page) {
  await page.context().grantPermissions(["notifications"])
  await page.addInitScript(`{
    Object.defineProperty(document, "visibilityState", { value: "hidden" })
    window.notificationTitles = []
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options)
        notificationTitles.push(title)
      }
    }
  }`)
  return () => page.evaluate("notificationTitles")
}

/** Replaces speech synthesis, which has no voices in headless Chromium. The result lists what was said. */
export async function stubVoices(
  page: Page,
  voices: { voiceURI: string; localService: boolean }[],
) {
  await page.addInitScript(`{
    window.utterances = []
    window.SpeechSynthesisUtterance = class {}
    speechSynthesis.getVoices = () => ${JSON.stringify(voices.map((voice) => ({ ...voice, lang: "en-GB" })))}
    speechSynthesis.speak = ({ text, voice }) => utterances.push([voice.voiceURI, text])
  }`)
  return () => page.evaluate("utterances")
}
