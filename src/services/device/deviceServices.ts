import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';
import { NativeDatePicker } from '@/components/base/NativeDatePicker';
import type { AppServices } from '../appServices';
import { csvSharing } from './csvSharing';
import { databaseFiles } from './databaseFiles';
import { imageStore } from './imageStore';

/** The services that come from the phone itself. */
export const deviceServices: Omit<AppServices, 'http' | 'billing'> = {
  csvSharing,
  databaseFiles,
  imageStore,
  secureStore: SecureStore,
  DatePicker: NativeDatePicker,
  openSettings,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};
