import { DAY_MS } from '../../../libs/utils/dates';
import { buildSeries, clipSeries, findStepAt } from './priceSeries';
import { buildTestSeries, createChange } from '../../../../test/priceSeries';

describe('buildSeries', () => {
  test('ends each step at the next change and the last one at endTime', () => {
    expect(buildTestSeries([createChange(0, 100), createChange(4, 80)], 10).steps).toEqual([
      { startTime: 0, endTime: 4 * DAY_MS, price: 100, isSoldOut: false },
      { startTime: 4 * DAY_MS, endTime: 10 * DAY_MS, price: 80, isSoldOut: false },
    ]);
  });

  test('keeps the previous price through a sold-out period without a price', () => {
    const { lastStep } = buildTestSeries([createChange(0, 100), createChange(4, null, false)], 10);

    expect(lastStep).toMatchObject({ price: 100, isSoldOut: true });
  });

  test('returns null when no change has a price', () => {
    expect(buildSeries([createChange(0, null, false)], DAY_MS)).toBeNull();
  });

  test('does not run backwards when endTime precedes the last change', () => {
    expect(buildTestSeries([createChange(5, 100)], 4).lastStep.endTime).toBe(5 * DAY_MS);
  });
});

describe('clipSeries', () => {
  const changes = [createChange(0, 150), createChange(20, 100), createChange(90, 80)];
  const series = buildTestSeries(changes, 100);

  test('opens with the price in force at the start of the range', () => {
    expect(clipSeries(series, 'month').firstStep).toMatchObject({
      startTime: 70 * DAY_MS,
      price: 100,
    });
  });

  test('takes the extremes from the range only', () => {
    expect(clipSeries(series, 'month')).toMatchObject({ lowestPrice: 80, highestPrice: 100 });
  });

  test('leaves a history shorter than the range unchanged', () => {
    const shortSeries = buildTestSeries([createChange(0, 100)], 10);

    expect(clipSeries(shortSeries, 'month')).toBe(shortSeries);
  });
});

describe('findStepAt', () => {
  const series = buildTestSeries([createChange(0, 100), createChange(4, 80)], 4);

  test('returns the earlier price until the change', () => {
    expect(findStepAt(series, 4 * DAY_MS - 1).price).toBe(100);
  });

  test('returns a change made at the very end of the series', () => {
    expect(findStepAt(series, 4 * DAY_MS).price).toBe(80);
  });
});
