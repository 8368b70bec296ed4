import type { ImageStore } from '@/services/appServices';

/** `files` maps the URI of each stored image to the temporary URI that it was saved from. */
export function createMemoryImageStore(): ImageStore & { files: Map<string, string> } {
  const files = new Map<string, string>();
  const getUri = (userId: string, fileName = '') => `memory://${userId}/${fileName}`;
  return {
    files,
    saveImage: async (userId, fileName, temporaryUri) =>
      void files.set(getUri(userId, fileName), temporaryUri),
    getImageUri: (userId, fileName) =>
      files.has(getUri(userId, fileName)) ? getUri(userId, fileName) : null,
    createFormPart: async (uri) => new Blob([uri], { type: 'image/jpeg' }),
    deleteImage: (userId, fileName) => void files.delete(getUri(userId, fileName)),
    deleteImages(userId) {
      for (const uri of files.keys()) if (uri.startsWith(getUri(userId))) files.delete(uri);
    },
    deleteCachedFile: jest.fn(),
  };
}
