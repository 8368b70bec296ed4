import { Inject, Injectable } from '@nestjs/common';
import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { CONFIG, type Config } from '../config/config.js';
import { DATABASE, type Database } from '../database/database.js';
import { TIMEOUT_RESULT } from './estimate-results.js';
import type { EstimateKind, EstimateResult, UpdateEstimateRequest } from './estimates.schemas.js';
import { estimateImages, type EstimateRow, estimates } from './estimates.tables.js';

/** Uses the database clock, which all processes share. */
export function isOlderThan(seconds: number): SQL<boolean> {
  return lt(estimates.createdAt, sql`now() - make_interval(secs => ${seconds})`) as SQL<boolean>;
}

@Injectable()
export class EstimatesRepository {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async insertEstimate(estimate: typeof estimates.$inferInsert): Promise<void> {
    await this.database.insert(estimates).values(estimate);
  }

  async findEstimate(
    userId: string,
    id: string,
  ): Promise<(EstimateRow & { isPastDeadline: boolean }) | undefined> {
    const [row] = await this.database
      .select({ estimate: estimates, isPastDeadline: this.isPastDeadline() })
      .from(estimates)
      .where(and(eq(estimates.id, id), eq(estimates.userId, userId)));
    return row && { ...row.estimate, isPastDeadline: row.isPastDeadline };
  }

  /** Changes nothing unless the estimate is ready. */
  async closeEstimate(
    userId: string,
    id: string,
    status: UpdateEstimateRequest['status'],
  ): Promise<void> {
    await this.database
      .update(estimates)
      .set({ status })
      .where(
        and(eq(estimates.id, id), eq(estimates.userId, userId), eq(estimates.status, 'ready')),
      );
  }

  /** Returns undefined when the estimate has ended or was deleted with its account. */
  async findJobInput(
    id: string,
  ): Promise<{ kind: EstimateKind; image: Buffer; isPastDeadline: boolean } | undefined> {
    const [input] = await this.database
      .select({
        kind: estimates.kind,
        image: estimateImages.content,
        isPastDeadline: this.isPastDeadline(),
      })
      .from(estimates)
      .innerJoin(estimateImages, eq(estimateImages.estimateId, estimates.id))
      .where(eq(estimates.id, id));
    return input;
  }

  /** Changes nothing unless the estimate is pending, so the first result stands. */
  async finishEstimate(id: string, result: EstimateResult): Promise<void> {
    await this.finishEstimates(eq(estimates.id, id), result);
  }

  async failEstimatesPastDeadline(): Promise<void> {
    await this.finishEstimates(this.isPastDeadline(), TIMEOUT_RESULT);
  }

  async deleteOldEstimates(): Promise<void> {
    const retentionSeconds = this.config.ESTIMATE_RETENTION_HOURS * 60 * 60;
    await this.database.delete(estimates).where(isOlderThan(retentionSeconds));
  }

  private isPastDeadline(): SQL<boolean> {
    return isOlderThan(this.config.ESTIMATE_DEADLINE_SECONDS);
  }

  private async finishEstimates(condition: SQL, result: EstimateResult): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const finishedRows = await transaction
        .update(estimates)
        .set(result)
        .where(and(condition, eq(estimates.status, 'pending')))
        .returning({ id: estimates.id });
      const ids = finishedRows.map(({ id }) => id);
      await transaction.delete(estimateImages).where(inArray(estimateImages.estimateId, ids));
    });
  }
}
