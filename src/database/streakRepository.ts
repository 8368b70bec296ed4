import { and, desc, eq, exists, lte } from 'drizzle-orm';
import { addDays, countDaysBetween, toLocalDate, type LocalDate } from '@/domain/localDate';
import { deriveRecordId, selectRecords, writeRecords, type RepositoryContext } from './recordStore';
import { records, streakStarts } from './schema';
import type { Queries } from './userDatabase';

export interface Streak {
  currentDayCount: number;
  bestDayCount: number;
}

export interface StreakRepository {
  getStreak: (today: LocalDate) => Promise<Streak>;
}

/** Counts the consecutive logged days that end on `lastDate`. */
async function countLoggedDays(queries: Queries, lastDate: LocalDate): Promise<number> {
  const isLogged = exists(
    queries
      .select({ id: records.id })
      .from(records)
      .where(and(eq(records.type, 'logEntry'), eq(records.date, lastDate))),
  );
  const [start] = await queries
    .select()
    .from(streakStarts)
    .where(and(lte(streakStarts.date, lastDate), isLogged))
    .orderBy(desc(streakStarts.date))
    .limit(1);
  return start ? countDaysBetween(start.date, lastDate) + 1 : 0;
}

async function countCurrentStreak(queries: Queries, today: LocalDate): Promise<number> {
  return (await countLoggedDays(queries, today)) || countLoggedDays(queries, addDays(today, -1));
}

async function getStoredBestStreak(queries: Queries): Promise<number> {
  const [bestStreak] = await selectRecords(queries, 'bestStreak');
  return bestStreak?.dayCount ?? 0;
}

/** Raises the stored best streak to the current one. Call it in each write that adds a day. */
export async function updateBestStreak(
  context: RepositoryContext,
  queries: Queries,
): Promise<void> {
  const dayCount = await countCurrentStreak(queries, toLocalDate(context.getCurrentTime()));
  if (dayCount <= (await getStoredBestStreak(queries))) return;
  const id = deriveRecordId(context.userId, 'bestStreak');
  await writeRecords(context, queries, [{ type: 'bestStreak', id, data: { dayCount } }]);
}

export function createStreakRepository({ database }: RepositoryContext): StreakRepository {
  return {
    getStreak: (today) =>
      database.read(async (queries) => {
        const currentDayCount = await countCurrentStreak(queries, today);
        const bestDayCount = Math.max(currentDayCount, await getStoredBestStreak(queries));
        return { currentDayCount, bestDayCount };
      }),
  };
}
