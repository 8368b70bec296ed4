import type { AppServices } from '@/services/appServices';
import { unencryptedStore } from '../unencryptedStore';
import { BrowserDatePicker } from './BrowserDatePicker';

/** Replacements for the device services that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  secureStore: unencryptedStore,
  DatePicker: BrowserDatePicker,
};
