import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

/** Opens the system's picker, which needs no permission. Resolves to null when it is dismissed. */
export async function pickImage(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
}

/**
 * Returns the URI of a temporary JPEG whose long side is at most `maxSide` pixels. It is encoded
 * from the decoded pixels, so it is upright and has none of the source's metadata, such as GPS.
 */
export async function convertToJpeg(sourceUri: string, maxSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded camera picture takes about 50 MB until it is released.
    for (const sharedObject of [original, image, context]) sharedObject.release();
  }
}
