import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { CsvSharing } from '../appServices';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const csvSharing: CsvSharing = {
  // The file outlives the call, because the receiving app may read it after the sheet has closed.
  async shareFile(fileName, content) {
    deleteFiles();
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteFiles,
};
