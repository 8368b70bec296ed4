import {
  createCatalogRepository,
  type CatalogRepository,
} from '@/database/catalog/catalogRepository';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';
import { completeErasure } from './accountErasure';
import { createApiClient, type ApiClient } from './api/client';
import type { AppServices } from './appServices';

/** The supplied services, and the objects built from them that last until the app exits. */
export interface Runtime extends AppServices {
  api: ApiClient;
  catalog: CatalogRepository;
  sessionStore: SessionStore;
}

export async function startRuntime(services: AppServices): Promise<Runtime> {
  const sessionStore = createSessionStore(services.secureStore);
  const [catalogConnection] = await Promise.all([
    services.databaseFiles.openCatalog(),
    sessionStore.getState().loadSession(),
  ]);
  const runtime = {
    ...services,
    api: createApiClient(services.http, sessionStore),
    catalog: createCatalogRepository(catalogConnection),
    sessionStore,
  };
  await completeErasure(runtime);
  return runtime;
}
