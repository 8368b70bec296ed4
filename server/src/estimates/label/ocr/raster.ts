import sharp, { type Sharp } from 'sharp';
import type { OrientedBox } from '../text-box.js';

export const CHANNEL_COUNT = 3;
const MAX_SIDE = 1600;
const LUMA_WEIGHTS: [number, number, number] = [0.3, 0.59, 0.11];

export interface Size {
  width: number;
  height: number;
}

/** Interleaved 8-bit RGB pixels. */
export interface Raster extends Size {
  pixels: Uint8Array;
}

async function renderRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function openRaster({ pixels, width, height }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export function decodeImage(image: Buffer): Promise<Raster> {
  return renderRaster(
    sharp(image, { autoOrient: true })
      .flatten({ background: 'white' })
      .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true }),
  );
}

export function transformRaster(
  raster: Raster,
  transform: (pipeline: Sharp) => Sharp,
): Promise<Raster> {
  return renderRaster(transform(openRaster(raster)));
}

/** Converts to grey, removes sensor noise and stretches the range. */
export function enhanceContrast(raster: Raster): Promise<Raster> {
  // `greyscale` would leave one channel, and the models take three.
  return transformRaster(raster, (pipeline) =>
    pipeline.recomb([LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS]).blur(1).normalise(),
  );
}

/** Samples `box` bilinearly into an upright raster of the given size. */
export function cropBox(raster: Raster, box: OrientedBox, { width, height }: Size): Raster {
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)];
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const rowLength = raster.width * CHANNEL_COUNT;
  const readSample = (index: number): number => raster.pixels[index] ?? 0;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const position = (column + 0.5) / width - 0.5;
      const along = position * box.width;
      const across = ((row + 0.5) / height - 0.5) * box.height + 4 * position ** 2 * box.sag;
      const x = Math.min(raster.width - 1, Math.max(0, box.x + along * cosine - across * sine));
      const y = Math.min(raster.height - 1, Math.max(0, box.y + along * sine + across * cosine));
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const top = Math.floor(y) * rowLength + Math.floor(x) * CHANNEL_COUNT + channel;
        const bottom = top + rowLength;
        pixels[(row * width + column) * CHANNEL_COUNT + channel] = Math.round(
          (readSample(top) * (1 - weightX) + readSample(top + CHANNEL_COUNT) * weightX) *
            (1 - weightY) +
            (readSample(bottom) * (1 - weightX) + readSample(bottom + CHANNEL_COUNT) * weightX) *
              weightY,
        );
      }
    }
  }
  return { pixels, width, height };
}
