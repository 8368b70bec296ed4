import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MealDraft } from './mealDraft';

/** Unfinished input that survives leaving its screen and restarting the app. */
export interface Drafts {
  meal?: MealDraft;
}

export type DraftStore = StoreApi<Drafts>;

function getStorageKey(userId: string): string {
  return `drafts/${userId}`;
}

export async function loadDraftStore(userId: string): Promise<DraftStore> {
  const store = createStore<Drafts>()(
    persist(() => ({}), {
      name: getStorageKey(userId),
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export function deleteDrafts(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
