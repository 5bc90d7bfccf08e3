import { findStepAt, type PriceSeries, type PriceStep } from './priceSeries';
import { getPriceTicks } from './priceTicks';

// A sold-out day in a range of years would otherwise be narrower than a pixel.
const MIN_BAND_WIDTH = 2;
// Below this average step width, a line of the regular width would merge into a solid block.
const DENSE_STEP_WIDTH = 4;
const LINE_WIDTHS = { regular: 2.5, dense: 1.25 };

type Point = { x: number; y: number };
type PlotArea = { left: number; right: number; top: number; bottom: number };
type Band = { x: number; width: number };
export type Cursor = Point & { time: number; step: PriceStep };

export type ChartGeometry = {
  plot: PlotArea;
  linePath: string;
  lineWidth: number;
  areaPath: string;
  priceTicks: { price: number; y: number }[];
  soldOutBands: Band[];
  /** Null when the range cuts off the first observation. */
  savedPoint: Point | null;
  currentPoint: Point;
  targetY: number | null;
  getCursor: (x: number) => Cursor;
};

type Scale = (value: number) => number;
type Interval = [start: number, end: number];

function createScale([domainStart, domainEnd]: Interval, [rangeStart, rangeEnd]: Interval): Scale {
  const domainSpan = domainEnd - domainStart;
  return value => {
    const fraction = domainSpan === 0 ? 0 : (value - domainStart) / domainSpan;
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** Two decimals are finer than a device pixel and keep the paths of long histories short. */
function roundCoordinates(scale: Scale): Scale {
  return value => Math.round(scale(value) * 100) / 100;
}

function buildLinePath({ steps, firstStep }: PriceSeries, getX: Scale, getY: Scale): string {
  const start = `M${getX(firstStep.startTime)} ${getY(firstStep.price)}`;
  return start + steps.map(step => `V${getY(step.price)}H${getX(step.endTime)}`).join('');
}

function listSoldOutPeriods(steps: PriceStep[]): Interval[] {
  const periods: Interval[] = [];
  for (const step of steps.filter(({ isSoldOut }) => isSoldOut)) {
    const lastPeriod = periods[periods.length - 1];
    if (lastPeriod?.[1] === step.startTime) {
      lastPeriod[1] = step.endTime;
    } else {
      periods.push([step.startTime, step.endTime]);
    }
  }
  return periods;
}

export function getAxisPrices(series: PriceSeries, targetPrice: number | null): number[] {
  const { lowestPrice, highestPrice } = series;
  return getPriceTicks(
    Math.min(lowestPrice, targetPrice ?? lowestPrice),
    Math.max(highestPrice, targetPrice ?? highestPrice),
  );
}

export function computeChartGeometry(
  series: PriceSeries,
  targetPrice: number | null,
  plot: PlotArea,
): ChartGeometry {
  const { firstStep, lastStep } = series;
  const ticks = getAxisPrices(series, targetPrice);
  const times: Interval = [firstStep.startTime, lastStep.endTime];
  const prices: Interval = [Math.min(...ticks), Math.max(...ticks)];
  const getX = roundCoordinates(createScale(times, [plot.left, plot.right]));
  const getY = roundCoordinates(createScale(prices, [plot.bottom, plot.top]));
  const getTime = createScale([plot.left, plot.right], times);
  const linePath = buildLinePath(series, getX, getY);
  const isDense = (plot.right - plot.left) / series.steps.length < DENSE_STEP_WIDTH;

  return {
    plot,
    linePath,
    lineWidth: isDense ? LINE_WIDTHS.dense : LINE_WIDTHS.regular,
    areaPath: `${linePath}V${plot.bottom}H${plot.left}Z`,
    priceTicks: ticks.map(price => ({ price, y: getY(price) })),
    soldOutBands: listSoldOutPeriods(series.steps).map(([startTime, endTime]) => ({
      x: getX(startTime),
      width: Math.max(getX(endTime) - getX(startTime), MIN_BAND_WIDTH),
    })),
    savedPoint: series.isClipped ? null : { x: plot.left, y: getY(firstStep.price) },
    currentPoint: { x: getX(lastStep.endTime), y: getY(lastStep.price) },
    targetY: targetPrice === null ? null : getY(targetPrice),
    getCursor: pointerX => {
      const x = Math.min(Math.max(pointerX, plot.left), plot.right);
      const time = getTime(x);
      const step = findStepAt(series, time);
      return { x, y: getY(step.price), time, step };
    },
  };
}

/** The label goes below its point only where the line rises into the space above. */
export function isSavedLabelAbove({ plot, getCursor }: ChartGeometry, labelWidth: number): boolean {
  const savedY = getCursor(plot.left).y;
  const lineYs = Array.from({ length: labelWidth }, (_, offset) => getCursor(plot.left + offset).y);
  return savedY === plot.bottom || Math.min(...lineYs) >= savedY;
}

/** The left edge of a label that is centred on `centerX` as far as `containerWidth` allows. */
export function getCenteredLeft(centerX: number, labelWidth: number, containerWidth: number) {
  'worklet';
  return Math.max(Math.min(centerX - labelWidth / 2, containerWidth - labelWidth), 0);
}
