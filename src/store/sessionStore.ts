import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '@/services/api/types';
import type { SecureStore } from '@/services/appServices';

const SESSION_KEY = 'session';
const ERASURE_KEY = 'erasureUserId';

/** `expired` keeps the account's local data; the other reasons erase it. */
export type SignOutReason = 'requested' | 'expired' | 'accountDeleted';

export interface SessionState {
  session: Session | null;
  /** True after a sign-up in this run of the app: the server has nothing to restore. */
  isNewAccount: boolean;
  signOutReason: SignOutReason | null;
  /** The signed-out user whose local data is still to be erased. */
  erasureUserId: string | null;
  loadSession: () => Promise<void>;
  saveSession: (session: Session, options?: { isNewAccount: boolean }) => Promise<void>;
  /** Replaces the tokens, unless `previous` has ended in the meantime. */
  renewSession: (previous: Session, renewed: Session) => Promise<void>;
  endSession: (reason: SignOutReason) => Promise<void>;
  clearErasureMark: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStore: SecureStore): SessionStore {
  // Without the mutex, a token renewal that overlaps a sign-out would store the session again.
  const mutex = new Mutex();

  return createStore<SessionState>((set, get) => ({
    session: null,
    isNewAccount: false,
    signOutReason: null,
    erasureUserId: null,

    async loadSession() {
      const erasureUserId = await secureStore.getItemAsync(ERASURE_KEY);
      // The mark is written first, so a session beside it belongs to an interrupted sign-out.
      if (erasureUserId) await secureStore.deleteItemAsync(SESSION_KEY);
      const storedSession = await secureStore.getItemAsync(SESSION_KEY);
      const session = storedSession ? (JSON.parse(storedSession) as Session) : null;
      set({ session, erasureUserId });
    },

    saveSession: (session, options) =>
      mutex.runExclusive(async () => {
        await secureStore.setItemAsync(SESSION_KEY, JSON.stringify(session));
        set({ session, isNewAccount: options?.isNewAccount ?? false, signOutReason: null });
      }),

    renewSession: (previous, renewed) =>
      mutex.runExclusive(async () => {
        if (get().session !== previous) return;
        await secureStore.setItemAsync(SESSION_KEY, JSON.stringify(renewed));
        set({ session: renewed });
      }),

    endSession: (signOutReason) =>
      mutex.runExclusive(async () => {
        const { session } = get();
        if (!session) return;
        const erasureUserId = signOutReason === 'expired' ? null : session.user.id;
        if (erasureUserId) await secureStore.setItemAsync(ERASURE_KEY, erasureUserId);
        await secureStore.deleteItemAsync(SESSION_KEY);
        set({ session: null, signOutReason, erasureUserId });
      }),

    async clearErasureMark() {
      await secureStore.deleteItemAsync(ERASURE_KEY);
      set({ erasureUserId: null });
    },
  }));
}
