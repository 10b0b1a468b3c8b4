/** The sound and vibration of an expired timer. */
export interface Alarm {
  /** Call it ahead of `start`, from a tap where there is one: browsers need a tap to allow sound. */
  prepare(): void
  /** Repeats until `stop`. */
  start(): void
  stop(): void
}

export interface LocalNotification {
  id: string
  title: string
  body: string
  /** Epoch milliseconds. */
  time: number
}

/** "foreground-only" means that nothing will be heard while the app is in the background. */
export type ScheduleResult = { kind: "ok" } | { kind: "foreground-only" }

/** Scheduled on the device, with no push service, and shown only while the app is not in view. */
export interface LocalNotifications {
  /** Asks for permission where needed, and replaces the notification with the same id. */
  schedule(notification: LocalNotification): Promise<ScheduleResult>
  /** Also removes the notification where it has been delivered. */
  cancel(id: string): Promise<void>
}

export interface Speech {
  /** The id of an English voice that runs on the device, if there is one. */
  findLocalVoice(): Promise<string | undefined>
  /** Queues `text` after what is being spoken. */
  speak(text: string, voiceId: string): void
  stop(): void
}

export interface WakeLock {
  /** Keeps the screen on, also after a return to the app, until the result is called. */
  acquire(): () => void
}

export interface Haptics {
  playTap(): void
}

export interface CookingServices {
  alarm: Alarm
  notifications: LocalNotifications
  speech: Speech
  wakeLock: WakeLock
  haptics: Haptics
}
