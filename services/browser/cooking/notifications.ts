import type { LocalNotification, LocalNotifications } from "../../contracts/cooking"
import type { SystemServices } from "../../contracts/system"

/** Phone browsers show notifications only through a service worker. */
async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  if (window.Notification?.permission !== "granted") return undefined
  return navigator.serviceWorker?.getRegistration()
}

async function showNotification({ id, title, body }: LocalNotification): Promise<void> {
  if (document.visibilityState === "visible") return
  const registration = await findRegistration()
  await registration?.showNotification(title, { body, tag: id, requireInteraction: true })
}

/** Without a push service, a browser can notify only while the app's tab is open. */
export function createBrowserNotifications(system: SystemServices): LocalNotifications {
  const timeoutsById = new Map<string, number>()

  async function cancel(id: string): Promise<void> {
    window.clearTimeout(timeoutsById.get(id))
    timeoutsById.delete(id)
    const registration = await findRegistration()
    const delivered = await registration?.getNotifications({ tag: id })
    delivered?.forEach((notification) => notification.close())
  }

  return {
    cancel,
    async schedule(notification) {
      const cancellation = cancel(notification.id)
      const timeout = window.setTimeout(
        () => showNotification(notification).catch(console.error),
        notification.time - system.getTime(),
      )
      timeoutsById.set(notification.id, timeout)
      if (window.Notification?.permission === "default" && navigator.userActivation?.isActive) {
        await Notification.requestPermission()
      }
      await cancellation
      // A hidden tab still plays the alarm, so a refusal does not silence the timer.
      return { kind: "ok" }
    },
  }
}
