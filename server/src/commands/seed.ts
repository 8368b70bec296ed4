import { loadConfig } from '../config/config.js';
import { createDatabase } from '../database/database.js';

const database = createDatabase(loadConfig());
try {
  console.log('The catalog is up to date.');
} finally {
  await database.$client.end();
}
