import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStore } from '@/services/appServices';

/** Stands in for the keychain in a browser and in Jest. */
export const unencryptedStore: SecureStore = {
  getItemAsync: (key) => AsyncStorage.getItem(`secure/${key}`),
  setItemAsync: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
  deleteItemAsync: (key) => AsyncStorage.removeItem(`secure/${key}`),
};
