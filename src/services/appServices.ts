import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { Operator } from '@/config/appConfig';
import type { DatabaseFiles } from '@/database/sqlConnection';
import type { LocalDate } from '@/domain/localDate';
import type { BillingService } from './billing/billingService';
import type { CrashReporter } from './crashReporting/crashReporter';

export interface SecureStore {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  value: LocalDate;
  maximumDate?: LocalDate;
  /** Starts on the list of years, where the platform has one. */
  isYearFirst?: boolean;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export interface CsvSharing {
  /** Resolves when the share sheet has closed. */
  shareFile: (fileName: string, content: string) => Promise<void>;
  /** Removes the copy that `shareFile` left on the phone. */
  deleteFiles: () => void;
}

/** Each account's draft images. Callers keep file names, since iOS moves an app's directory. */
export interface ImageStore {
  /** Moves the file at `temporaryUri` into the store. */
  saveImage: (userId: string, fileName: string, temporaryUri: string) => Promise<void>;
  /** Returns null when the file does not exist. */
  getImageUri: (userId: string, fileName: string) => string | null;
  /** Returns the value that uploads the JPEG at `uri` as a field of a FormData. */
  createFormPart: (uri: string) => Promise<Blob>;
  deleteImage: (userId: string, fileName: string) => void;
  deleteImages: (userId: string) => void;
  /** Deletes a copy that the camera or the picker made; ignores a file outside the app's cache. */
  deleteCachedFile: (uri: string) => void;
}

/** Everything that the entry point supplies to the app. */
export interface AppServices {
  http: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;
  billing: BillingService;
  csvSharing: CsvSharing;
  databaseFiles: DatabaseFiles;
  imageStore: ImageStore;
  secureStore: SecureStore;
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens the app's page in the phone's settings. */
  openSettings: () => Promise<void>;
  /** Themes the keyboard and the system's dialogs; `unspecified` follows the phone. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  getCurrentTime: () => Date;
  createId: () => string;
  /** Absent unless a Sentry DSN is configured. */
  crashReporter?: CrashReporter;
  operator?: Operator;
}
