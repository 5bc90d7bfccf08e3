import type { PriceChange, PriceHistory } from '../../../api';
import { DAY_MS } from '../../../libs/utils/dates';

export const CHART_RANGES = ['month', 'quarter', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DURATIONS_MS: Record<ChartRange, number> = {
  month: 30 * DAY_MS,
  quarter: 90 * DAY_MS,
  all: Infinity,
};

/** A period during which price and stock stayed the same. Times are epoch milliseconds. */
export type PriceStep = { startTime: number; endTime: number; price: number; isSoldOut: boolean };

export type PriceSeries = {
  /** Contiguous and oldest first. */
  steps: PriceStep[];
  firstStep: PriceStep;
  lastStep: PriceStep;
  lowestPrice: number;
  highestPrice: number;
  /** True when a range cuts off the first observation. */
  isClipped: boolean;
};

function createSeries(steps: PriceStep[], isClipped: boolean): PriceSeries | null {
  const firstStep = steps[0];
  const lastStep = steps[steps.length - 1];
  if (!firstStep || !lastStep) {
    return null;
  }
  const prices = steps.map(step => step.price);
  const lowestPrice = Math.min(...prices);
  const highestPrice = Math.max(...prices);
  return { steps, firstStep, lastStep, lowestPrice, highestPrice, isClipped };
}

/**
 * Returns null until a price has been observed. A sold-out page may show no price; its step keeps
 * the previous one, so that the line continues through the shaded period.
 */
export function buildSeries(changes: PriceChange[], endTime: number): PriceSeries | null {
  const steps: PriceStep[] = [];
  changes.forEach((change, index) => {
    const price = change.price === null ? steps[steps.length - 1]?.price : Number(change.price);
    if (price === undefined) {
      return;
    }
    const startTime = Date.parse(change.checkedAt);
    const nextChange = changes[index + 1];
    steps.push({
      startTime,
      // The phone's clock, which supplies `endTime`, may be behind the server's.
      endTime: nextChange ? Date.parse(nextChange.checkedAt) : Math.max(endTime, startTime),
      price,
      isSoldOut: change.inStock === false,
    });
  });
  return createSeries(steps, false);
}

/**
 * A tracked price is drawn up to `now`, and any other only up to its last check. A first
 * observation stays a single point until a second check confirms it.
 */
export function buildHistorySeries(history: PriceHistory, now: number): PriceSeries | null {
  const { changes, lastCheckedAt, status } = history;
  if (lastCheckedAt === null) {
    return null;
  }
  const isCheckedOnce = changes[0]?.checkedAt === lastCheckedAt;
  const endTime = status === 'active' && !isCheckedOnce ? now : Date.parse(lastCheckedAt);
  return buildSeries(changes, endTime);
}

export function getDuration({ firstStep, lastStep }: PriceSeries): number {
  return lastStep.endTime - firstStep.startTime;
}

function exceedsRange(series: PriceSeries, range: ChartRange): boolean {
  return getDuration(series) > RANGE_DURATIONS_MS[range];
}

/** The step in force at the start of `range` is kept and shortened to that start. */
export function clipSeries(series: PriceSeries, range: ChartRange): PriceSeries {
  if (!exceedsRange(series, range)) {
    return series;
  }
  const rangeStartTime = series.lastStep.endTime - RANGE_DURATIONS_MS[range];
  const steps = series.steps
    .filter(step => step.endTime > rangeStartTime)
    .map(step => ({ ...step, startTime: Math.max(step.startTime, rangeStartTime) }));
  return createSeries(steps, true) ?? series;
}

export function findStepAt(series: PriceSeries, time: number): PriceStep {
  return series.steps.find(step => time < step.endTime) ?? series.lastStep;
}
