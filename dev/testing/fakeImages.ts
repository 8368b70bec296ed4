export const PICKED_IMAGE_URI = 'file:///library/picked.heic';

/** Replaces src/services/device/images.ts in Jest, which has no image decoder or picker. */
export async function pickImage() {
  return PICKED_IMAGE_URI;
}

export async function convertToJpeg(sourceUri: string, maxSide: number) {
  return `${sourceUri}.${maxSide}.jpg`;
}
