import type { ImageStore } from '@/services/appServices';

function getStorageKey(userId: string, fileName = ''): string {
  return `imageDrafts/${userId}/${fileName}`;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Reading a blob failed: size=${blob.size}`));
    reader.readAsDataURL(blob);
  });
}

/** Keeps each image as a data URI in localStorage. */
export const browserImageStore: ImageStore = {
  async saveImage(userId, fileName, temporaryUri) {
    const dataUri = await readDataUri(await fetchBlob(temporaryUri));
    localStorage.setItem(getStorageKey(userId, fileName), dataUri);
    URL.revokeObjectURL(temporaryUri);
  },
  getImageUri: (userId, fileName) => localStorage.getItem(getStorageKey(userId, fileName)),
  createFormPart: fetchBlob,
  deleteImage: (userId, fileName) => localStorage.removeItem(getStorageKey(userId, fileName)),
  deleteImages(userId) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(getStorageKey(userId))) localStorage.removeItem(key);
    }
  },
  deleteCachedFile: (uri) => URL.revokeObjectURL(uri),
};
