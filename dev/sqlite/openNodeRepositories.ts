import { randomUUID } from 'node:crypto';
import { createCatalogRepository } from '@/database/catalog/catalogRepository';
import type { RepositoryContext } from '@/database/recordStore';
import { createRepositories, type Repositories } from '@/database/repositories';
import { openUserDatabase } from '@/database/userDatabase';
import { openNodeConnection } from './openNodeConnection';

/** Returns the repositories of an empty in-memory account, without a catalog. */
export async function openNodeRepositories(
  getCurrentTime: () => Date,
): Promise<Repositories & { context: RepositoryContext }> {
  const database = await openUserDatabase(openNodeConnection(':memory:'));
  const context = { database, userId: 'user', getCurrentTime, createId: randomUUID };
  const emptyCatalog = createCatalogRepository(openNodeConnection(':memory:'));
  return { ...createRepositories(context, emptyCatalog), context };
}
