import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  ageEstimate,
  countImages,
  createImage,
  estimateImage,
  getEstimate,
  postImage,
  postText,
  waitForEstimate,
} from '../../../test/estimate-requests.js';
import { createTestApp, type TestApp } from '../../../test/test-app.js';
import type { Environment } from '../../config/config.js';
import type { LabelReading } from '../label/label-reading.js';
import { EstimateJobsModule } from './estimate-jobs.module.js';
import { LABEL_READER, PHOTO_CLASSIFIER } from './image-analysis.service.js';
import { JobConsumerService } from './job-consumer.service.js';
import { createJobQueue, QUEUE_NAME } from './job-queue.js';
import { JobRunnerService } from './job-runner.service.js';

const READING: LabelReading = {
  kcal: 436,
  proteinG: null,
  carbsG: 70,
  fatG: 12,
  basis: '100ml',
  doubtfulFields: ['fatG'],
};
const createCandidate = (foodSlug: string, sideFoodSlugs: string[] = []) => ({
  foodSlug,
  sideFoodSlugs,
  probability: 0.2,
});

const readLabel = vi.fn();
const classifyPhoto = vi.fn();
let testApp: TestApp;
let image: Buffer;

/** Starts the API and the worker with mocked engines, and returns a user. */
async function startServer(environment: Environment = {}, shouldConsumeJobs = true) {
  testApp = await createTestApp({
    environment: { LOG_LEVEL: 'silent', ...environment },
    imports: [EstimateJobsModule],
    overrideProviders: (builder) => {
      builder.overrideProvider(LABEL_READER).useValue({ readLabel, close: vi.fn() });
      builder.overrideProvider(PHOTO_CLASSIFIER).useValue({ classifyPhoto });
      return shouldConsumeJobs
        ? builder
        : builder.overrideProvider(JobConsumerService).useValue({});
    },
  });
  return testApp.signUpUser();
}

beforeAll(async () => {
  image = await createImage();
});
afterEach(async () => {
  await testApp.close();
  vi.resetAllMocks();
});

describe('label job', () => {
  it('gives one item of 100 g in which an unread value is null', async () => {
    readLabel.mockResolvedValue(READING);
    const { items } = await estimateImage(await startServer(), 'label', image);
    expect(items).toMatchObject([
      {
        grams: 100,
        kcal: 436,
        proteinG: null,
        label: { basis: '100ml', doubtfulFields: ['fatG'] },
      },
    ]);
  });

  it('fails when only one value was read', async () => {
    readLabel.mockResolvedValue({ ...READING, kcal: null, carbsG: null });
    const estimate = await estimateImage(await startServer(), 'label', image);
    expect(estimate).toMatchObject({ status: 'failed', error: 'unreadable_label', items: [] });
  });
});

describe('photo job', () => {
  it('gives the best match at its usual portion, with alternatives and side foods', async () => {
    const alternativeSlugs = ['jabuka', 'banana', 'kruska', 'breskva'];
    classifyPhoto.mockResolvedValue({
      isFood: true,
      confidence: 'medium',
      candidates: [
        createCandidate('paradajz', ['crni-luk']),
        ...alternativeSlugs.map((slug) => createCandidate(slug)),
      ],
    });
    const { items } = await estimateImage(await startServer(), 'photo', image);
    expect(items).toMatchObject([
      {
        nameLocal: 'Paradajz',
        confidence: 'medium',
        grams: items[0]?.food?.portions[0]?.grams,
        alternatives: ['Jabuka', 'Banana', 'Kruška', 'Breskva'].map((nameLocal) => ({ nameLocal })),
        sideFoods: [{ nameLocal: 'Crni luk' }],
      },
    ]);
  });

  it('fails when the photo shows no food', async () => {
    const candidates = [createCandidate('paradajz')];
    classifyPhoto.mockResolvedValue({ isFood: false, confidence: 'low', candidates });
    const estimate = await estimateImage(await startServer(), 'photo', image);
    expect(estimate).toMatchObject({ status: 'failed', error: 'no_food' });
  });
});

describe('job', () => {
  it('deletes the image when it ends', async () => {
    readLabel.mockResolvedValue(READING);
    await estimateImage(await startServer(), 'label', image);
    expect(await countImages(testApp)).toBe(0);
  });

  it('fails when the engine throws', async () => {
    readLabel.mockRejectedValue(new Error('Engine failure'));
    const estimate = await estimateImage(await startServer(), 'label', image);
    expect(estimate).toMatchObject({ status: 'failed', error: 'processing_failed' });
  });

  it('fails and aborts the engine after the timeout', async () => {
    readLabel.mockReturnValue(new Promise(() => undefined));
    const user = await startServer({ ESTIMATE_JOB_TIMEOUT_SECONDS: '1' });
    expect(await estimateImage(user, 'label', image)).toMatchObject({ error: 'timeout' });
    expect(readLabel.mock.lastCall?.[1].aborted).toBe(true);
  });

  it('is retried by another worker after a crash', async () => {
    readLabel.mockResolvedValue(READING);
    const user = await startServer({ ESTIMATE_JOB_TIMEOUT_SECONDS: '1' }, false);
    const { body } = await postImage(user, 'label', image);
    // A crashed worker has fetched the job and never reports its end.
    const crashedWorker = await createJobQueue(testApp.database.$client).start();
    expect(await crashedWorker.fetch(QUEUE_NAME)).toHaveLength(1);
    const { app, database, config } = testApp;
    const otherWorker = new JobConsumerService(database, config, app.get(JobRunnerService));
    await otherWorker.onApplicationBootstrap();
    const { status } = await waitForEstimate(user, body.id);
    await otherWorker.onModuleDestroy();
    expect(status).toBe('ready');
  });

  it('runs no inference for an estimate past its deadline', async () => {
    const user = await startServer({}, false);
    const { body } = await postImage(user, 'label', image);
    await ageEstimate(testApp, body.id, 61);
    await testApp.app.get(JobRunnerService).runJob(body.id);
    expect(readLabel).not.toHaveBeenCalled();
  });

  it('runs no inference after the account was deleted', async () => {
    const user = await startServer({}, false);
    const { body } = await postImage(user, 'label', image);
    await user.client.delete('/account');
    await testApp.app.get(JobRunnerService).runJob(body.id);
    expect(readLabel).not.toHaveBeenCalled();
  });
});

describe('clean-up', () => {
  it('deletes the image of an abandoned estimate', async () => {
    const user = await startServer({}, false);
    const { body } = await postImage(user, 'label', image);
    await ageEstimate(testApp, body.id, 61);
    await testApp.app.get(JobRunnerService).cleanUpEstimates();
    expect(await countImages(testApp)).toBe(0);
  });

  it('deletes only the estimates past the retention period', async () => {
    const user = await startServer({ ESTIMATE_RETENTION_HOURS: '1' }, false);
    const oldId = (await postText(user, 'jaje')).body.id;
    const recentId = (await postText(user, 'jaje')).body.id;
    await ageEstimate(testApp, oldId, 3601);
    await ageEstimate(testApp, recentId, 3000);
    await testApp.app.get(JobRunnerService).cleanUpEstimates();
    await user.client.get(`/estimates/${oldId}`).expect(404);
    expect((await getEstimate(user, recentId)).status).toBe('ready');
  });
});
