import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '@/services/api/types';
import type { SecureStore } from '@/services/appServices';

const SESSION_KEY = 'session';

/** `expired` keeps the account's local data; the other reasons erase it. */
export type SignOutReason = 'requested' | 'expired' | 'accountDeleted';

export interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
  loadSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  endSession: (reason: SignOutReason) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStore: SecureStore): SessionStore {
  return createStore<SessionState>((set) => ({
    session: null,
    signOutReason: null,

    async loadSession() {
      const storedSession = await secureStore.getItemAsync(SESSION_KEY);
      if (storedSession) set({ session: JSON.parse(storedSession) as Session });
    },

    async saveSession(session) {
      await secureStore.setItemAsync(SESSION_KEY, JSON.stringify(session));
      set({ session, signOutReason: null });
    },

    async endSession(signOutReason) {
      set({ session: null, signOutReason });
      await secureStore.deleteItemAsync(SESSION_KEY);
    },
  }));
}
