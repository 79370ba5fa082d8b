import { parseJson, sessionSchema, type Session } from '@furrow/core';
import { create } from 'zustand';

const STORAGE_KEY = 'furrow.session';

interface SessionState {
  session: Session | null;
  /** The server has refused this token. The page stays, so that unsaved work outlives a sign-in. */
  refusedToken: string | null;
}

function readSession(): Session | null {
  return parseJson(localStorage.getItem(STORAGE_KEY), sessionSchema);
}

export const useSessionStore = create<SessionState>(() => ({
  session: readSession(),
  refusedToken: null,
}));

export function storeSession(session: Session | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ session });
}

// A mailed link opens in another tab.
addEventListener('storage', () => useSessionStore.setState({ session: readSession() }));
