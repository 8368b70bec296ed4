import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createImage, estimateImage } from '../../../test/estimate-requests.js';
import { createTestApp, type TestApp, type TestUser } from '../../../test/test-app.js';
import { EstimateJobsModule } from './estimate-jobs.module.js';

const LABEL_URL = new URL('../label/fixtures/latin-portion-first.jpg', import.meta.url);
const BANANA_URL = new URL('../../../test/fixtures/banana.svg', import.meta.url);

let testApp: TestApp;
let user: TestUser;

beforeAll(async () => {
  testApp = await createTestApp({ imports: [EstimateJobsModule] });
  user = await testApp.signUpUser();
});
afterAll(() => testApp.close());

describe('with the real engines', () => {
  it('reads a label', async () => {
    const { items } = await estimateImage(user, 'label', await readFile(LABEL_URL));
    expect(items).toMatchObject([{ grams: 100, kcal: 398, proteinG: 7.4, carbsG: 63, fatG: 13 }]);
  });

  it('fails a label estimate of a blank image', async () => {
    const estimate = await estimateImage(user, 'label', await createImage());
    expect(estimate).toMatchObject({ status: 'failed', error: 'unreadable_label' });
  });

  it('classifies a photo', async () => {
    const image = await sharp(await readFile(BANANA_URL))
      .jpeg()
      .toBuffer();
    const { items } = await estimateImage(user, 'photo', image);
    expect(items).toMatchObject([{ nameLocal: 'Banana', alternatives: [{}, {}, {}, {}] }]);
  });

  it('fails a photo estimate of a printed page', async () => {
    const estimate = await estimateImage(user, 'photo', await readFile(LABEL_URL));
    expect(estimate).toMatchObject({ status: 'failed', error: 'no_food' });
  });
});
