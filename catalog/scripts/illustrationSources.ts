import { readFileSync } from 'node:fs';
import path from 'node:path';

import { icons as fluentIconSet } from '@iconify-json/fluent-emoji-flat';
import { parse } from 'csv-parse/sync';

export interface Illustration {
  key: string;
  svg: string;
}

interface IllustrationRow {
  key: string;
  source: string;
}

const FLUENT_PREFIX = 'fluent:';

function readSvg(catalogDirectory: string, { key, source }: IllustrationRow): string {
  if (source === 'drawn') {
    return readFileSync(path.join(catalogDirectory, 'illustrations', `${key}.svg`), 'utf8');
  }
  const icon = source.startsWith(FLUENT_PREFIX)
    ? fluentIconSet.icons[source.slice(FLUENT_PREFIX.length)]
    : undefined;
  if (!icon) {
    throw new Error(
      `Illustration "${key}" has source "${source}"; expected "drawn" or "fluent:<icon name>".`,
    );
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${icon.body}</svg>`;
}

export function readIllustrations(catalogDirectory: string): Illustration[] {
  const rows = parse<IllustrationRow>(
    readFileSync(path.join(catalogDirectory, 'illustrations.psv')),
    { columns: true, delimiter: '|', skip_empty_lines: true },
  );
  return rows.map((row) => ({ key: row.key, svg: readSvg(catalogDirectory, row) }));
}
