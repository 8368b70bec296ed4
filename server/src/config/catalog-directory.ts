import { fileURLToPath } from 'node:url';

/** The catalog sources that the app's bundled database is built from too. */
export const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../catalog', import.meta.url));
