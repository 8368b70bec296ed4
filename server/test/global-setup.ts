import type { TestProject } from 'vitest/node';
import { runMigrations } from '../src/database/migrations.js';
import { createTestDatabase } from './test-database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database for the run; each test app works on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  try {
    await runMigrations(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
