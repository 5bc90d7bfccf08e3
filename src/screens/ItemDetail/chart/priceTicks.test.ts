import { getPriceTicks } from './priceTicks';

test.each([
  [419, 549, [400, 450, 500, 550]],
  [80, 100, [80, 85, 90, 95, 100]],
  [5499, 5899, [5400, 5600, 5800, 6000]],
  [0.1, 0.3, [0.1, 0.15, 0.2, 0.25, 0.3]],
])('encloses %d and %d in round prices', (lowest, highest, expected) => {
  expect(getPriceTicks(lowest, highest)).toEqual(expected);
});

test('centres a flat price', () => {
  expect(getPriceTicks(100, 100)).toEqual([96, 98, 100, 102, 104]);
});

test('gives two to five non-negative ticks that enclose the prices at every magnitude', () => {
  const prices = [0, 0.01, 0.07, 0.99, 1, 12.34, 99.99, 419, 420, 1226, 99999.5, 9999999999.99];
  for (const highest of prices) {
    for (const lowest of prices.filter(price => price <= highest)) {
      const ticks = getPriceTicks(lowest, highest);

      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(Math.min(...ticks)).toBeGreaterThanOrEqual(0);
      expect(Math.min(...ticks)).toBeLessThanOrEqual(lowest);
      expect(Math.max(...ticks)).toBeGreaterThanOrEqual(highest);
    }
  }
});
