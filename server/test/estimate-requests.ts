import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import type { Estimate, ImageKind } from '../src/estimates/estimates.schemas.js';
import { estimateImages, estimates } from '../src/estimates/estimates.tables.js';
import type { TestApp, TestUser } from './test-app.js';

/** Returns a plain grey square as JPEG. */
export function createImage(side = 400) {
  return sharp({ create: { width: side, height: side, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

export function postText(user: TestUser, text: string) {
  return user.client.post('/estimates').field('kind', 'text').field('text', text);
}

export function postImage(user: TestUser, kind: ImageKind, image: Buffer) {
  return user.client.post('/estimates').field('kind', kind).attach('image', image, 'image.jpg');
}

export async function getEstimate(user: TestUser, id: string): Promise<Estimate> {
  return (await user.client.get(`/estimates/${id}`).expect(200)).body;
}

export function waitForEstimate(user: TestUser, id: string) {
  return vi.waitFor(
    async () => {
      const estimate = await getEstimate(user, id);
      expect(estimate.status).not.toBe('pending');
      return estimate;
    },
    { timeout: 55_000, interval: 100 },
  );
}

export async function estimateImage(user: TestUser, kind: ImageKind, image: Buffer) {
  const { body } = await postImage(user, kind, image).expect(201);
  return waitForEstimate(user, body.id);
}

export async function ageEstimate({ database }: TestApp, id: string, seconds: number) {
  await database
    .update(estimates)
    .set({ createdAt: sql`now() - make_interval(secs => ${seconds})` })
    .where(eq(estimates.id, id));
}

export function countImages({ database }: TestApp) {
  return database.$count(estimateImages);
}
