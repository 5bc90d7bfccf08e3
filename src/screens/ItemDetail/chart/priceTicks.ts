const MAX_INTERVAL_COUNT = 4;
const ROUND_MULTIPLIERS = [1, 2, 2.5, 5, 10, 20];
const MINOR_UNITS_PER_UNIT = 100;
// The least price span of the axis, relative to the highest price. It centres a flat line and
// keeps a change of a few cents from filling the whole height.
const MIN_SPAN_RATIO = 0.08;

function listMultiples(low: number, high: number, interval: number): number[] {
  const firstIndex = Math.floor(low / interval);
  const lastIndex = Math.ceil(high / interval);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => (firstIndex + i) * interval);
}

/** Two to five round prices in ascending order that enclose `lowestPrice` and `highestPrice`. */
export function getPriceTicks(lowestPrice: number, highestPrice: number): number[] {
  // Whole minor units keep floating-point error out of the labels.
  const lowest = Math.round(lowestPrice * MINOR_UNITS_PER_UNIT);
  const highest = Math.round(highestPrice * MINOR_UNITS_PER_UNIT);
  const minSpan = Math.max(highest * MIN_SPAN_RATIO, 2);
  const padding = Math.max(minSpan - (highest - lowest), 0) / 2;
  const low = Math.max(lowest - padding, 0);
  const high = highest + padding;

  const magnitude = 10 ** Math.max(Math.floor(Math.log10((high - low) / MAX_INTERVAL_COUNT)), 0);
  const ticks = ROUND_MULTIPLIERS.map(multiplier => multiplier * magnitude)
    .filter(Number.isInteger)
    .map(interval => listMultiples(low, high, interval))
    .find(candidate => candidate.length <= MAX_INTERVAL_COUNT + 1);
  return (ticks ?? [low, high]).map(tick => tick / MINOR_UNITS_PER_UNIT);
}
