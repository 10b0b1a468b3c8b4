import { isArrayOf, isObject, isString } from "@/kitchen/records/guards"
import type { WriteResult } from "@/services/contracts/storage"
import type { RecipeInput } from "@/services/records/draftWrites"
import { createStoredValue, parseStoredValue } from "@/services/records/storedValue"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"

const SESSION_KEY_PREFIX = "editor/"

/** Unsaved Editor content, stored under the recipe's id so that it survives a restart. */
export interface EditorSession extends RecipeInput {
  /** The version that the Editor opened. Absent for a new recipe. */
  baseRev?: string
  /** Displayed above the form, for example why an import came back empty. */
  message?: string
  /** After a save, go back to the opening screen instead of on to the recipe. */
  returnsToOpener?: boolean
}

export interface EditorSessionState {
  sessions: EditorSession[]
  load(): Promise<void>
  storeSession(session: EditorSession): Promise<WriteResult>
  removeSession(id: string): Promise<WriteResult>
}

function isEditorSession(value: unknown): value is EditorSession {
  return (
    isObject(value) &&
    isString(value.id) &&
    isObject(value.draft) &&
    isString(value.draft.title) &&
    isArrayOf(value.draft.ingredients, isString) &&
    isArrayOf(value.draft.steps, isString)
  )
}

export function createEditorSessionStore(context: AppContext): StoreApi<EditorSessionState> {
  const { storage } = context.services
  return createStore<EditorSessionState>((set, get) => {
    function writeSession(id: string, session: EditorSession | undefined): Promise<WriteResult> {
      const otherSessions = get().sessions.filter((other) => other.id !== id)
      set({ sessions: session ? [session, ...otherSessions] : otherSessions })
      const key = SESSION_KEY_PREFIX + id
      return createStoredValue(storage, key, isEditorSession).update(() => session)
    }

    storage.subscribeToExternalWrites((keys) => {
      if (keys.some((key) => key.startsWith(SESSION_KEY_PREFIX))) void get().load()
    })
    return {
      sessions: [],
      async load() {
        const entries = await storage.listEntries(SESSION_KEY_PREFIX)
        set({
          sessions: entries.flatMap(([, text]) => parseStoredValue(text, isEditorSession) ?? []),
        })
      },
      storeSession: (session) => writeSession(session.id, session),
      removeSession: (id) => writeSession(id, undefined),
    }
  })
}
