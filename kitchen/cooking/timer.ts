import { isNumber, isObject, isString } from "../records/guards"

const EXTENSION_MS = 60_000

/** One of the times that a step mentions. */
export interface TimerRequest {
  recipeId: string
  /** The recipe's title, copied because the timer may outlive the recipe. */
  title: string
  stepIndex: number
  durationSeconds: number
}

export interface CookingTimer extends TimerRequest {
  id: string
  /** Epoch milliseconds. */
  endTime: number
}

export function isCookingTimer(value: unknown): value is CookingTimer {
  return (
    isObject(value) &&
    [value.id, value.recipeId, value.title].every(isString) &&
    [value.stepIndex, value.durationSeconds, value.endTime].every(isNumber)
  )
}

/** Equal requests have one id, so a double tap cannot start a second timer. */
export function getTimerId({ recipeId, stepIndex, durationSeconds }: TimerRequest): string {
  return `${recipeId}-${stepIndex}-${durationSeconds}`
}

export function createTimer(request: TimerRequest, currentTime: number): CookingTimer {
  return {
    ...request,
    id: getTimerId(request),
    endTime: currentTime + request.durationSeconds * 1000,
  }
}

export function isTimerExpired({ endTime }: CookingTimer, currentTime: number): boolean {
  return endTime <= currentTime
}

export function getRemainingSeconds({ endTime }: CookingTimer, currentTime: number): number {
  return Math.max(0, Math.ceil((endTime - currentTime) / 1000))
}

/** An expired timer's extra minute counts from `currentTime`, however long it has rung. */
export function addMinute(timer: CookingTimer, currentTime: number): CookingTimer {
  return { ...timer, endTime: Math.max(timer.endTime, currentTime) + EXTENSION_MS }
}
