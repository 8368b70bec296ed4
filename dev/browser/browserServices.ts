import type { AppServices } from '@/services/appServices';
import { unencryptedStore } from '../unencryptedStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserImageStore } from './browserImageStore';
import { csvDownload } from './csvDownload';
import { showSettingsNotice } from './settingsNotice';

/** Replacements for the device services that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  csvSharing: csvDownload,
  imageStore: browserImageStore,
  secureStore: unencryptedStore,
  DatePicker: BrowserDatePicker,
  openSettings: showSettingsNotice,
  setColorScheme: () => undefined,
};
