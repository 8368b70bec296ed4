/** @jest-environment node */
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readIllustrations } from './illustrationSources';

const CATALOG_DIRECTORY = path.resolve(__dirname, '..');

describe('readIllustrations', () => {
  it('returns a 32×32 SVG for every key', () => {
    const invalidIllustrations = readIllustrations(CATALOG_DIRECTORY).filter(
      ({ svg }) => !svg.includes('viewBox="0 0 32 32"'),
    );

    expect(invalidIllustrations).toEqual([]);
  });

  it('has a key for every SVG file', () => {
    const expectedFiles = readIllustrations(CATALOG_DIRECTORY).map(({ key }) => `${key}.svg`);
    const files = readdirSync(path.join(CATALOG_DIRECTORY, 'illustrations'));

    expect(expectedFiles).toEqual(expect.arrayContaining(files));
  });

  it('names the key of an unknown Fluent icon', () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'illustrations-'));
    writeFileSync(path.join(directory, 'illustrations.psv'), 'key|source\nburek|fluent:burek\n');

    expect(() => readIllustrations(directory)).toThrow('"burek" has source "fluent:burek"');
    rmSync(directory, { recursive: true });
  });
});
