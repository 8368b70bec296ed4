import type { ImageDraft } from '@/store/draftStore';
import type { Account } from '../account';
import type { EstimateKind, ImageKind } from '../api/estimatesApi';
import type { AppServices } from '../appServices';
import { convertToJpeg } from '../device/images';

/** In pixels. Reading a label's small print needs more detail than classifying a dish. */
const MAX_IMAGE_SIDES: Record<ImageKind, number> = { photo: 1024, label: 1600 };

interface NewImageDraft extends Omit<ImageDraft, 'fileName'> {
  kind: ImageKind;
  /** A picture from the camera or the photo library, in any format. */
  sourceUri: string;
}

export interface EstimateDrafts {
  /** Stores a resized JPEG in place of the previous draft of the same kind. */
  saveImageDraft: (draft: NewImageDraft) => Promise<ImageDraft>;
  /** Null when the file is missing, as after restoring a backup that left it out. */
  getImageUri: (draft: ImageDraft) => string | null;
  deleteDraft: (kind: EstimateKind) => void;
}

export function createEstimateDrafts(
  { imageStore, createId }: Pick<AppServices, 'imageStore' | 'createId'>,
  { user, drafts }: Pick<Account, 'user' | 'drafts'>,
): EstimateDrafts {
  function replaceImageDraft(kind: ImageKind, draft: ImageDraft | undefined): void {
    const previousDraft = drafts.getState()[kind];
    drafts.setState({ [kind]: draft });
    if (previousDraft) imageStore.deleteImage(user.id, previousDraft.fileName);
  }

  return {
    async saveImageDraft({ kind, sourceUri, barcode }) {
      const draft = { fileName: `${createId()}.jpg`, barcode };
      try {
        const jpegUri = await convertToJpeg(sourceUri, MAX_IMAGE_SIDES[kind]);
        await imageStore.saveImage(user.id, draft.fileName, jpegUri);
      } finally {
        // The app's copy of the original may hold the location.
        imageStore.deleteCachedFile(sourceUri);
      }
      replaceImageDraft(kind, draft);
      return draft;
    },
    getImageUri: ({ fileName }) => imageStore.getImageUri(user.id, fileName),
    deleteDraft(kind) {
      if (kind === 'text') drafts.setState({ text: undefined });
      else replaceImageDraft(kind, undefined);
    },
  };
}
