import * as fc from 'fast-check';

const HOUR_MS = 3_600_000;
const deviceIndex = fc.constantFrom(0, 1);
/** Few distinct values, so that both devices often write the same record. */
const keyIndex = fc.nat(2);

const edit = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('addEntry' as const), keyIndex }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('editEntry' as const), keyIndex }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('deleteEntry' as const), keyIndex }) },
  fc.record({
    kind: fc.constantFrom('undoDeletion', 'saveTarget', 'toggleFavorite', 'addInvalidEntry'),
    keyIndex,
  }),
);

/** `crash` kills the app at the `statementIndex`-th SQL statement after the reply has arrived. */
const sync = fc.record({
  kind: fc.constant('sync' as const),
  fault: fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostReply', 'crash'),
  statementIndex: fc.nat(6),
  editsDuringUpload: fc.array(edit, { maxLength: 2 }),
  isOtherDeviceSyncing: fc.boolean(),
});

const action = fc.oneof(
  { weight: 7, arbitrary: edit },
  { weight: 6, arbitrary: sync },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('toggleOffline', 'restart', 'expireToken', 'deliverLostRequest'),
    }),
  },
  fc.record({
    kind: fc.constant('skewClock' as const),
    skewMs: fc.constantFrom(0, 1, -1, HOUR_MS, -HOUR_MS, 24 * HOUR_MS, -9000 * HOUR_MS),
  }),
);

/** A step with an `elapsedMs` of 0 can give two devices' versions the same `updatedAt`. */
export const scheduleArbitrary = fc.array(
  fc.record({ deviceIndex, action, elapsedMs: fc.constantFrom(0, 0, 1, 60_000) }),
  { minLength: 1, maxLength: 60, size: 'max' },
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Edit = ValueOf<typeof edit>;
export type SyncAction = ValueOf<typeof sync>;
export type Schedule = ValueOf<typeof scheduleArbitrary>;
