import { Directory, File, Paths } from 'expo-file-system';
import type { ImageStore } from '../appServices';

function getDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'imageDrafts', userId);
}

function getFile(userId: string, fileName: string): File {
  return new File(getDirectory(userId), fileName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const imageStore: ImageStore = {
  async saveImage(userId, fileName, temporaryUri) {
    getDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(getFile(userId, fileName));
  },
  getImageUri(userId, fileName) {
    const file = getFile(userId, fileName);
    return file.exists ? file.uri : null;
  },
  // React Native's FormData takes this descriptor where a browser's takes a Blob.
  createFormPart: (uri) =>
    Promise.resolve({ uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob),
  deleteImage: (userId, fileName) => deleteIfExists(getFile(userId, fileName)),
  deleteImages: (userId) => deleteIfExists(getDirectory(userId)),
  deleteCachedFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
};
