import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MealDraft } from './mealDraft';

export interface ImageDraft {
  /** A file of the account in the ImageStore. */
  fileName: string;
  /** The code of the missed scan that a label was photographed for. */
  barcode?: string;
}

/** Unfinished input that survives leaving its screen and restarting the app. */
export interface Drafts {
  meal?: MealDraft;
  text?: string;
  photo?: ImageDraft;
  label?: ImageDraft;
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
