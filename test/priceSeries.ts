import type { PriceChange } from '../src/api';
import { DAY_MS } from '../src/libs/utils/dates';
import { buildSeries, type PriceSeries } from '../src/screens/ItemDetail/chart/priceSeries';

/** `day` counts from the epoch. */
export function createChange(day: number, price: number | null, inStock = true): PriceChange {
  return {
    checkedAt: new Date(day * DAY_MS).toISOString(),
    price: price?.toFixed(2) ?? null,
    inStock,
  };
}

export function buildTestSeries(changes: PriceChange[], endDay: number): PriceSeries {
  const series = buildSeries(changes, endDay * DAY_MS);
  if (!series) {
    throw new Error('changes must contain at least one price');
  }
  return series;
}
