import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';
import { databaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: jest.fn(),
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));
jest.mock('../../../assets/generated/catalog.db', () => 1);

describe('openCatalog', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('installedCatalog', 'catalog-old.db');
    jest.clearAllMocks();
  });

  it('deletes only the previous catalog after an update, and only once', async () => {
    await databaseFiles.openCatalog();
    await databaseFiles.openCatalog();
    expect(deleteDatabaseAsync.mock.calls).toEqual([['catalog-old.db']]);
  });

  it('repeats an interrupted copy of the new catalog', async () => {
    importDatabaseFromAssetAsync.mockRejectedValueOnce(new Error('disk full'));
    await expect(databaseFiles.openCatalog()).rejects.toThrow('disk full');
    await databaseFiles.openCatalog();
    expect(importDatabaseFromAssetAsync.mock.calls[1][1].forceOverwrite).toBe(true);
  });
});
