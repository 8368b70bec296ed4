import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.js';

const PRODUCTION_SETTINGS = {
  DATABASE_URL: 'postgres://user:password@db.example.com/tanjir',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'no-reply@example.com',
  AUTH_SECRET: 's'.repeat(32),
};
const PRODUCTION = { NODE_ENV: 'production', ...PRODUCTION_SETTINGS };

describe('loadConfig', () => {
  it('needs no variable in development', () => {
    expect(loadConfig({})).toMatchObject({ PORT: 3000, SMTP_URL: 'smtp://127.0.0.1:1025' });
  });

  it('allows no browser origin by default in production', () => {
    expect(loadConfig(PRODUCTION).CORS_ORIGINS).toEqual([]);
  });

  it.each(Object.keys(PRODUCTION_SETTINGS))('refuses production without %s', (name) => {
    expect(() => loadConfig({ ...PRODUCTION, [name]: '' })).toThrow(name);
  });

  it.each([
    ['AUTH_SECRET', 'short'],
    ['PORT', 'http'],
    ['DATABASE_URL', 'mysql://db.example.com/tanjir'],
    ['RATE_LIMIT_ADDRESS_PER_MINUTE', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadConfig({ [name]: value })).toThrow(name);
  });

  it('has the defaults that .env.example states', () => {
    const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

    expect(loadConfig({ ...example, ...PRODUCTION })).toEqual(loadConfig(PRODUCTION));
  });
});
