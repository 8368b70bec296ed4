import type { AppServices } from '@/services/appServices';
import { unencryptedStore } from '../unencryptedStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { csvDownload } from './csvDownload';
import { showSettingsNotice } from './settingsNotice';

/** Replacements for the device services that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  csvSharing: csvDownload,
  secureStore: unencryptedStore,
  DatePicker: BrowserDatePicker,
  openSettings: showSettingsNotice,
};
