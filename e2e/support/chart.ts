import type { Page } from '@playwright/test';

/** Drags from the chart's left edge to `fraction` of its width, and keeps the button pressed. */
export async function dragOnChart(page: Page, fraction: number): Promise<void> {
  const chart = page.getByTestId('price-chart');
  await chart.hover({ position: { x: 12, y: 80 } });
  const box = await chart.boundingBox();
  if (!box) {
    throw new Error('The price chart is not visible');
  }
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, box.y + 80, { steps: 8 });
}
