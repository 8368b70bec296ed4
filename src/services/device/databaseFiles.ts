import {
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DatabaseFiles, SqlConnection } from '@/database/sqlConnection';
import catalogManifest from '../../../assets/generated/catalogManifest.json';

// expo-sqlite keeps an imported file as it is, so a new catalog needs a new file name.
const CATALOG_FILE_NAME = `catalog-${catalogManifest.hash}.db`;
const INSTALLED_CATALOG_KEY = 'installedCatalog';

function wrapDatabase(database: SQLiteDatabase): SqlConnection {
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

async function installCatalog(): Promise<void> {
  const installedFileName = await AsyncStorage.getItem(INSTALLED_CATALOG_KEY);
  const isInstalled = installedFileName === CATALOG_FILE_NAME;
  await importDatabaseFromAssetAsync(CATALOG_FILE_NAME, {
    assetId: require('../../../assets/generated/catalog.db') as number,
    // A copy that was interrupted before the key was stored is incomplete.
    forceOverwrite: !isInstalled,
  });
  if (isInstalled) return;
  await AsyncStorage.setItem(INSTALLED_CATALOG_KEY, CATALOG_FILE_NAME);
  if (installedFileName) await deleteDatabaseAsync(installedFileName);
}

function getUserFileName(userId: string): string {
  return `user-${userId}.db`;
}

export const databaseFiles: DatabaseFiles = {
  async openCatalog() {
    await installCatalog();
    return wrapDatabase(await openDatabaseAsync(CATALOG_FILE_NAME));
  },
  openUserDatabase: async (userId) =>
    wrapDatabase(await openDatabaseAsync(getUserFileName(userId))),
  deleteUserDatabase: (userId) => deleteDatabaseAsync(getUserFileName(userId)),
};
