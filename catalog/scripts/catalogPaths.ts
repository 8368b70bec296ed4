/** Relative to the project root, where npm runs scripts. */
export const CATALOG_DIRECTORY = 'catalog';
export const OUTPUT_DIRECTORY = 'assets/generated';
export const DATABASE_PATH = `${OUTPUT_DIRECTORY}/catalog.db`;
export const MANIFEST_PATH = `${OUTPUT_DIRECTORY}/catalogManifest.json`;
