import type { LocalNotification, LocalNotifications } from "../../contracts/cooking"
import type { SystemServices } from "../../contracts/system"

/** The notification closes when `signal` aborts. */
async function showNotification(
  { id, title, body }: LocalNotification,
  signal: AbortSignal,
): Promise<void> {
  if (document.visibilityState === "visible" || Notification.permission !== "granted") return
  const options = { body, tag: id, requireInteraction: true }
  try {
    const notification = new Notification(title, options)
    notification.addEventListener("click", () => window.focus())
    signal.addEventListener("abort", () => notification.close())
  } catch {
    // Phone browsers throw from the constructor, and notify only through a service worker.
    const registration = await navigator.serviceWorker.ready
    await registration.showNotification(title, options)
  }
}

/** Without a push service, a browser can notify only while the app's tab is open. */
export function createBrowserNotifications(system: SystemServices): LocalNotifications {
  const controllersById = new Map<string, AbortController>()

  function cancelNotification(id: string): void {
    controllersById.get(id)?.abort()
    controllersById.delete(id)
  }

  function scheduleNotification(notification: LocalNotification): void {
    cancelNotification(notification.id)
    const controller = new AbortController()
    controllersById.set(notification.id, controller)
    const timeout = setTimeout(
      () => showNotification(notification, controller.signal).catch(console.error),
      notification.time - system.getTime(),
    )
    controller.signal.addEventListener("abort", () => clearTimeout(timeout))
    if (Notification.permission === "default" && navigator.userActivation?.isActive) {
      void Notification.requestPermission()
    }
  }

  return {
    async schedule(notification) {
      if ("Notification" in window) scheduleNotification(notification)
      // A hidden tab still plays the alarm, so a refusal does not silence the timer.
      return { kind: "ok" }
    },
    cancel: async (id) => cancelNotification(id),
  }
}
