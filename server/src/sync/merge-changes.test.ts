import { describe, expect, it } from 'vitest';
import { TIMESTAMP } from '../../test/factories.js';
import { mergeChanges } from './merge-changes.js';
import type { Change } from './sync.schemas.js';

const LATER_TIMESTAMP = '2026-03-02T12:00:00.000Z';

function getPermutations<Item>(items: Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    getPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

describe('mergeChanges', () => {
  it.each([
    ['weight', [{ kg: 70 }, { kg: 90 }, null, { kg: 80 }], { kg: 80 }],
    ['bestStreak', [{ dayCount: 30 }, { dayCount: 9 }, { dayCount: 1 }, null], { dayCount: 30 }],
  ])('gives one %s in every order of arrival', (type, versions, expectedData) => {
    const changes = versions.map(
      (data, index) =>
        ({
          type,
          id: 'id',
          data,
          updatedAt: index < 2 ? TIMESTAMP : LATER_TIMESTAMP,
          deviceId: index % 2 === 0 ? 'a' : 'b',
        }) as Change,
    );

    for (const order of getPermutations(changes)) {
      expect(order.reduce(mergeChanges)).toMatchObject({
        updatedAt: LATER_TIMESTAMP,
        deviceId: 'b',
        data: expectedData,
      });
    }
  });
});
