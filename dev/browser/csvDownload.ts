import type { CsvSharing } from '@/services/appServices';

/** Downloads the file, since a desktop browser has no share sheet. */
export const csvDownload: CsvSharing = {
  shareFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
  deleteFiles: () => undefined,
};
