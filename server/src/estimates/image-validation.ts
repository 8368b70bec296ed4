import sharp from 'sharp';
import { ValidationError } from '../http/api-error.js';

/** JPEG, PNG and WebP, in hexadecimal. Checked first, so that no other decoder sees an upload. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;
const THUMBNAIL_SIDE = 32;

function rejectImage(): never {
  throw new ValidationError({ image: 'invalid' });
}

/** Throws a ValidationError unless `image` decodes and has at most `maxPixelCount` pixels. */
export async function validateImage(image: Buffer, maxPixelCount: number): Promise<void> {
  if (!SIGNATURE_PATTERN.test(image.toString('hex', 0, SIGNATURE_BYTE_COUNT))) rejectImage();
  const pipeline = sharp(image, { limitInputPixels: false });
  const { width, height } = await pipeline.metadata().catch(rejectImage);
  if (width * height > maxPixelCount) throw new ValidationError({ image: 'too_big' });
  // A truncated file has a valid header. Decoding runs on the thread pool, at reduced size.
  await pipeline
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'fill' })
    .raw()
    .toBuffer()
    .catch(rejectImage);
}
