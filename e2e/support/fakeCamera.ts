import { toBuffer } from 'bwip-js/node';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { test as base } from './fixtures';

const FRAME = { width: 720, height: 960 };
const BACKGROUND = '#6B5B4B';
const NEUTRAL_CHROMA = 128;

export type Symbology = 'ean13' | 'ean8' | 'upca' | 'upce' | 'code128';

export interface FakeCamera {
  /** Replaces the picture, also while the camera runs. It is shown in greyscale. */
  showImage: (image: Buffer) => Promise<void>;
  showBarcode: (code: string, symbology?: Symbology) => Promise<void>;
}

function createBackground() {
  return sharp({ create: { ...FRAME, channels: 3, background: BACKGROUND } });
}

/** Returns a Y4M video of one frame, which Chromium plays in a loop. */
async function createVideo(image: Buffer) {
  const luma = await sharp(image)
    .flatten({ background: BACKGROUND })
    .resize({ ...FRAME, fit: 'contain', background: BACKGROUND })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

async function renderBarcode(code: string, symbology: Symbology) {
  const symbol = await toBuffer({
    bcid: symbology,
    text: code,
    scale: 3,
    height: 16,
    includetext: symbology !== 'code128',
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
  const input = await sharp(symbol).rotate(-3, { background: BACKGROUND }).toBuffer();
  return createBackground().composite([{ input }]).png().toBuffer();
}

async function createEmptyVideo() {
  return createVideo(await createBackground().png().toBuffer());
}

/** Tests whose browser has a camera that the test controls. Using `camera` grants the permission. */
export const test = base.extend<{ camera: FakeCamera }, { videoPath: string }>({
  videoPath: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), `tanjir-${browserName}-camera-`));
      const videoPath = path.join(directory, 'camera.y4m');
      await writeFile(videoPath, await createEmptyVideo());
      await provide(videoPath);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    async ({ launchOptions, videoPath }, provide) => {
      const args = [
        ...(launchOptions.args ?? []),
        `--use-file-for-fake-video-capture=${videoPath}`,
      ];
      await provide({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],
  camera: async ({ context, videoPath }, provide) => {
    // Chromium keeps the file open, so it is overwritten in place and never truncated.
    const writeVideo = (video: Buffer) => writeFile(videoPath, video, { flag: 'r+' });
    const showImage = async (image: Buffer) => writeVideo(await createVideo(image));
    await writeVideo(await createEmptyVideo());
    await context.grantPermissions(['camera']);
    await provide({
      showImage,
      showBarcode: async (code, symbology = 'ean13') =>
        showImage(await renderBarcode(code, symbology)),
    });
  },
});
