import { createScanFilter, RESCAN_DELAY_MS } from './scanFilter';

const YOGURT = '8601500115717';
const BISCUITS = '8600043000016';

/** Returns a filter that has handled one scan of the yogurt and is running again. */
function createResumedFilter() {
  const clock = { time: 0 };
  const filter = createScanFilter(() => new Date(clock.time));
  filter.filterDetection(YOGURT);
  filter.setPaused(true);
  clock.time += 60_000;
  filter.setPaused(false);
  return { filter, clock };
}

describe('createScanFilter', () => {
  it('reports only the first of consecutive detections', () => {
    const filter = createScanFilter(() => new Date(0));
    expect([YOGURT, YOGURT, BISCUITS].map(filter.filterDetection)).toEqual([
      { barcode: YOGURT, isRepeated: false },
      null,
      null,
    ]);
  });

  it.each(['8601500115718', 'https://example.com', '1234'])('ignores the misread %s', (data) => {
    expect(createScanFilter(() => new Date(0)).filterDetection(data)).toBeNull();
  });

  it('marks a code as repeated for as long as it stays in view', () => {
    const { filter, clock } = createResumedFilter();
    const repetitions = [1, 2, 3, 4].map(() => {
      clock.time += RESCAN_DELAY_MS - 1;
      return filter.filterDetection(YOGURT)?.isRepeated;
    });
    expect(repetitions).toEqual([true, true, true, true]);
  });

  it('reports a code again after it was out of view', () => {
    const { filter, clock } = createResumedFilter();
    clock.time += RESCAN_DELAY_MS;
    expect(filter.filterDetection(YOGURT)?.isRepeated).toBe(false);
  });

  it("does not count the camera's start-up as time out of view", () => {
    const { filter, clock } = createResumedFilter();
    clock.time += RESCAN_DELAY_MS * 2;
    filter.restartDelay();
    expect(filter.filterDetection(YOGURT)?.isRepeated).toBe(true);
  });

  it('reports another code at once', () => {
    expect(createResumedFilter().filter.filterDetection(BISCUITS)?.isRepeated).toBe(false);
  });
});
