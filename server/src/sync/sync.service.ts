import { Injectable } from '@nestjs/common';
import type { Food } from '@tanjir/food-core';
import { AccountDeletedError } from '../http/api-error.js';
import { validateInput } from '../http/validation.js';
import { planUpload, type Upload } from './plan-upload.js';
import { SyncRepository } from './sync.repository.js';
import {
  recordSchema,
  type Rejection,
  type SyncEnvelope,
  type SyncResponse,
} from './sync.schemas.js';

function validateMutations({ mutations, deviceId }: SyncEnvelope): {
  uploads: Upload[];
  rejected: Rejection[];
} {
  const uploads: Upload[] = [];
  const rejected: Rejection[] = [];
  for (const { mutationId, ...record } of mutations) {
    const result = validateInput(recordSchema, record);
    if (result.isValid) uploads.push({ mutationId, change: { ...result.value, deviceId } });
    else rejected.push({ mutationId, fields: result.fields });
  }
  return { uploads, rejected };
}

@Injectable()
export class SyncService {
  constructor(private readonly syncRepository: SyncRepository) {}

  async syncRecords(userId: string, request: SyncEnvelope): Promise<SyncResponse> {
    const { uploads, rejected } = validateMutations(request);
    const plan =
      uploads.length > 0
        ? await this.syncRepository.applyUploads(userId, uploads)
        : planUpload([], []);
    if (!plan) throw new AccountDeletedError();

    const page = await this.syncRepository.getChangePage(userId, request.cursor);
    // The page is read later than the conflict winners, so its version of a record takes precedence.
    const pageIds = new Set(page.changes.map((change) => change.id));
    const missingWinners = plan.conflictWinners.filter((change) => !pageIds.has(change.id));
    return {
      acknowledged: plan.acknowledged,
      rejected: [...rejected, ...plan.rejected],
      ...page,
      changes: [...page.changes, ...missingWinners],
    };
  }

  async getCustomFoods(userId: string): Promise<Food[]> {
    const changes = await this.syncRepository.getFoodChanges(userId);
    return changes.flatMap(({ type, id, updatedAt, data }): Food[] =>
      type === 'food' && data ? [{ ...data, id, source: 'custom', remoteId: null, updatedAt }] : [],
    );
  }
}
