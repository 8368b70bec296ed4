import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/services/api/types';
import { FIXED_ITEMS } from './estimateFixtures';
import { HttpError, type Router } from './http';

type Estimate = Schemas['Estimate'];

export interface EstimateBehavior {
  /** How many polls are answered with `pending`. Defaults to 0. */
  pendingPollCount?: number;
  /** Makes the estimate fail. */
  error?: Estimate['error'];
  /** Replaces the fixed items. */
  items?: Estimate['items'];
}

export interface Estimates {
  /** Applies to the estimates that are created afterwards. */
  setEstimateBehavior: (behavior: EstimateBehavior) => void;
  getEstimates: () => Estimate[];
}

interface Job extends EstimateBehavior {
  userId: string;
  estimate: Estimate;
  pollCount: number;
}

function advanceJob(job: Job): void {
  const { estimate, error, items = FIXED_ITEMS[estimate.kind], pendingPollCount = 0 } = job;
  if (estimate.status !== 'pending' || job.pollCount++ < pendingPollCount) return;
  job.estimate = error
    ? { ...estimate, status: 'failed', error }
    : { ...estimate, status: 'ready', items };
}

/** Answers the estimate routes with fixed items, whatever the text or the image is. */
export function createEstimates(router: Router): Estimates {
  const jobs: Job[] = [];
  let behavior: EstimateBehavior = {};

  function getJob(userId: string, id: string | undefined): Job {
    const job = jobs.find((candidate) => candidate.estimate.id === id);
    if (job?.userId !== userId) throw new HttpError(404, 'not_found');
    return job;
  }

  router.addRoute<FormData>('POST /estimates', ({ body, user }) => {
    const kind = body.get('kind') as Estimate['kind'];
    const field = kind === 'text' ? 'text' : 'image';
    if (!body.get(field)) throw new HttpError(422, 'validation_failed', { [field]: 'required' });
    const estimate: Estimate = {
      id: randomUUID(),
      kind,
      status: 'pending',
      inputText: body.get('text') as string | null,
      imageUri: null,
      items: [],
      error: null,
      createdAt: new Date().toISOString(),
    };
    jobs.push({ ...behavior, userId: user.id, estimate, pollCount: 0 });
    return { id: estimate.id } satisfies Schemas['CreateEstimateResponse'];
  });

  router.addRoute('GET /estimates/:id', ({ params, user }) => {
    const job = getJob(user.id, params.id);
    advanceJob(job);
    return job.estimate;
  });

  router.addRoute<Schemas['UpdateEstimateRequest']>('PATCH /estimates/:id', (request) => {
    const job = getJob(request.user.id, request.params.id);
    const { status } = request.body;
    if (job.estimate.status !== 'ready' && job.estimate.status !== status) {
      throw new HttpError(409, 'invalid_transition');
    }
    job.estimate = { ...job.estimate, status };
    return job.estimate;
  });

  return {
    setEstimateBehavior: (nextBehavior) => void (behavior = nextBehavior),
    getEstimates: () => jobs.map((job) => job.estimate),
  };
}
