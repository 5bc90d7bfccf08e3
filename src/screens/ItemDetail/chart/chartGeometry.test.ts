import { buildTestSeries, createChange } from '../../../../test/priceSeries';
import { DAY_MS } from '../../../libs/utils/dates';
import { computeChartGeometry, getCenteredLeft, isSavedLabelAbove } from './chartGeometry';
import { clipSeries } from './priceSeries';

const PLOT = { left: 0, right: 100, top: 0, bottom: 100 };
const changes = [createChange(0, 100), createChange(10, 90), createChange(80, 80)];
const series = buildTestSeries(changes, 100);
const geometry = computeChartGeometry(series, null, PLOT);

test('draws a step line whose widths are proportional to time', () => {
  expect(geometry.linePath).toBe('M0 0V0H10V50H80V100H100');
});

test('marks the saved and the current point', () => {
  expect(geometry).toMatchObject({ savedPoint: { x: 0, y: 0 }, currentPoint: { x: 100, y: 100 } });
});

test('omits the saved point when the range cuts it off', () => {
  expect(computeChartGeometry(clipSeries(series, 'month'), null, PLOT).savedPoint).toBeNull();
});

test('extends the price axis to a target below every price', () => {
  expect(computeChartGeometry(series, 60, PLOT)).toMatchObject({
    targetY: 100,
    currentPoint: { y: 50 },
  });
});

test('merges consecutive sold-out steps into one band', () => {
  const soldOutChanges = [
    createChange(0, 100),
    createChange(20, 100, false),
    createChange(30, 90, false),
    createChange(50, 90),
  ];

  const { soldOutBands } = computeChartGeometry(buildTestSeries(soldOutChanges, 100), null, PLOT);

  expect(soldOutBands).toEqual([{ x: 20, width: 30 }]);
});

test('keeps one sold-out day visible in three years', () => {
  const longChanges = [createChange(0, 100), createChange(500, 100, false), createChange(501, 100)];

  const { soldOutBands } = computeChartGeometry(buildTestSeries(longChanges, 1000), null, PLOT);

  expect(soldOutBands).toEqual([{ x: 50, width: 2 }]);
});

test('keeps every change of three years of daily changes', () => {
  const dailyChanges = Array.from({ length: 1095 }, (_, day) => createChange(day, 100 + (day % 7)));

  const { linePath } = computeChartGeometry(buildTestSeries(dailyChanges, 1095), null, PLOT);

  expect(new Set(linePath.match(/H[\d.]+/g)).size).toBe(1095);
});

test('places a single observation at the left edge', () => {
  const singleSeries = buildTestSeries([createChange(0, 100)], 0);

  expect(computeChartGeometry(singleSeries, null, PLOT).currentPoint).toEqual({ x: 0, y: 50 });
});

test('reads the time and the price under the pointer', () => {
  expect(geometry.getCursor(50)).toMatchObject({ x: 50, y: 50, time: 50 * DAY_MS });
});

test.each([
  [-30, 0, 100],
  [130, 100, 80],
])('clamps a pointer at %d to the plot', (pointerX, x, price) => {
  expect(geometry.getCursor(pointerX)).toMatchObject({ x, step: { price } });
});

test.each([
  [80, true],
  [120, false],
])('keeps the Saved label clear of an early change to %d', (price, isAbove) => {
  const earlyChanges = [createChange(0, 100), createChange(5, price), createChange(50, 60)];
  const earlyGeometry = computeChartGeometry(buildTestSeries(earlyChanges, 100), null, PLOT);

  expect(isSavedLabelAbove(earlyGeometry, 20)).toBe(isAbove);
});

test.each([
  [5, 0],
  [50, 40],
  [98, 80],
])('keeps a label centred on %d inside its container', (centerX, left) => {
  expect(getCenteredLeft(centerX, 20, 100)).toBe(left);
});
