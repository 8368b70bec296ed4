import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** True when a statement referenced a user who was deleted after the request was authenticated. */
export function isMissingUserError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  if (!(cause instanceof pg.DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION) return false;
  return cause.constraint?.endsWith('_users_id_fk') ?? false;
}
