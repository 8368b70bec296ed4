import { loadConfig } from '../config/config.js';
import { runMigrations } from '../database/migrations.js';

await runMigrations(loadConfig().DATABASE_URL);
console.log('The database schema is up to date.');
