import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { UnitSystem } from '@/domain/units';
import type { Language } from '@/i18n/languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  language: Language | 'system';
  theme: ThemePreference;
  units: UnitSystem;
}

const DEFAULT_SETTINGS: Settings = { language: 'system', theme: 'system', units: 'metric' };

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
