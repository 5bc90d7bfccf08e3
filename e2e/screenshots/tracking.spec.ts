import type { Page } from '@playwright/test';

import { DEMO_EMAILS } from '../../dev/constants';
import { listItems, type ItemDetail, type PriceHistory } from '../../src/api';
import { buildItem } from '../../test/itemFactories';
import {
  buildPriceChange,
  buildPriceHistory,
  getTimestampDaysAgo,
} from '../../test/trackingFactories';
import { signInToSeededAccount } from '../support/accounts';
import { dragOnChart } from '../support/chart';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/screenshots';

const SEEDED_STATES = {
  'item-flat': 'pendant-lamp-lumo',
  'item-sold-out': 'wooden-tripod',
  'item-above-lowest': 'sofa-salon',
  'item-stopped': 'tennis-balls-set',
  'item-unsupported': 'twin-lens-camera',
  'item-bought': 'red-orchid',
};

const firstChange = buildPriceChange(0, '100.00');
const threeYearsOfChanges = Array.from({ length: 1095 }, (_, day) => {
  const price = 140 - day / 27 + 12 * Math.sin(day / 40) + (day % 3);
  return buildPriceChange(1095 - day, price.toFixed(2), day < 600 || day > 640);
});

// States that the demo account does not have.
const SCRIPTED_STATES: Record<string, [Partial<ItemDetail>, Partial<PriceHistory>]> = {
  'item-first-point': [{}, { changes: [firstChange], lastCheckedAt: firstChange.checkedAt }],
  'item-three-years': [{}, { changes: threeYearsOfChanges }],
  'item-retrying': [{}, { status: 'retrying', lastCheckedAt: getTimestampDaysAgo(2) }],
  'item-untracked': [
    { title: 'W'.repeat(120), priceTracked: false, currentPrice: null, lastCheckedAt: null },
    { status: 'untracked', canCheckAgain: true, lastCheckedAt: null, changes: [] },
  ],
  'item-awaiting-price': [
    { price: null, currentPrice: null, inStock: false },
    { changes: [buildPriceChange(3, null, false)] },
  ],
};

/** Follows a deep link without reloading the app. */
async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate(url => {
    window.history.pushState({}, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function waitForContent(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function scrollChartIntoView(page: Page): Promise<void> {
  const chart = page.getByTestId('price-chart').filter({ visible: true });
  await chart.evaluateAll(charts => charts[0]?.scrollIntoView({ block: 'nearest' }));
}

async function signInWithItems() {
  const demo = await signInToSeededAccount(DEMO_EMAILS.demo);
  const findItem = async (slug: string) => {
    for (const status of ['active', 'bought'] as const) {
      const { data } = await listItems({ client: demo.client, query: { status } });
      const item = data.items.find(({ url }) => url.endsWith(slug));
      if (item) {
        return item;
      }
    }
    throw new Error(`The demo account has no item with the slug ${slug}`);
  };
  return { demo, findItem };
}

describeVariants(() => {
  test('Item detail', async ({ page, openApp, t, capture }) => {
    const { demo, findItem } = await signInWithItems();
    const camera = await findItem('instant-camera-onestep');
    await openApp(`/items/${camera.id}`, demo);
    await waitForContent(page, camera.title);
    await capture('item');

    await dragOnChart(page, 0.46);
    await expect(page.getByTestId('chart-readout')).toBeVisible();
    await capture('item-cursor');
    await page.mouse.up();

    await page.getByRole('radio', { name: t('item:history.rangeNames.month') }).click();
    await capture('item-month');

    await page.getByRole('button', { name: t('item:changes.showMore') }).click();
    await capture('item-changes');

    await page.getByRole('button', { name: t('item:target.title') }).click();
    await page.getByRole('textbox').fill('999');
    await page.getByRole('button', { name: t('actions.save'), exact: true }).click();
    await capture('item-target');
    await page.keyboard.press('Escape');

    await page.getByRole('button', { name: t('actions.more') }).click();
    await capture('item-menu');
    await page.getByRole('button', { name: t('actions.delete') }).click();
    await expect(page.getByText(t('item:deletion.title'))).toBeVisible();
    await capture('item-delete');
  });

  test('Chart states', async ({ page, openApp, capture }) => {
    const { demo, findItem } = await signInWithItems();
    await openApp('/', demo);
    await expect(page.getByRole('tablist')).toBeVisible();

    for (const [name, slug] of Object.entries(SEEDED_STATES)) {
      const item = await findItem(slug);
      await openPath(page, `/items/${item.id}`);
      await waitForContent(page, item.title);
      await scrollChartIntoView(page);
      await capture(name);
    }
    for (const [name, [itemFields, historyFields]] of Object.entries(SCRIPTED_STATES)) {
      const item = buildItem({
        title: name,
        photo: null,
        lastCheckedAt: historyFields.lastCheckedAt ?? getTimestampDaysAgo(0),
        ...itemFields,
      });
      const history = buildPriceHistory(historyFields);
      const itemUrl = `${API_URL}/items/${item.id}`;
      await page.route(itemUrl, route => route.fulfill({ json: item }));
      await page.route(`${itemUrl}/prices`, route => route.fulfill({ json: history }));
      await openPath(page, `/items/${item.id}`);
      await waitForContent(page, item.title);
      await scrollChartIntoView(page);
      await capture(name);
    }
  });

  test('Item detail without data', async ({ page, context, openApp, t, capture }) => {
    await page.route(`${API_URL}/items/loading`, () => {});
    await page.route(`${API_URL}/items/*/prices`, () => {});
    await page.route(`${API_URL}/items/failing`, route => route.fulfill({ status: 500 }));
    await page.route(`${API_URL}/items/deleted`, route => route.fulfill({ status: 404 }));
    await page.route(`${API_URL}/items/cached`, route =>
      route.fulfill({ json: buildItem({ photo: null }) }),
    );
    await openApp('/items/loading');
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture('item-loading');

    await openPath(page, '/items/failing');
    await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
    await capture('item-error');

    await openPath(page, '/items/deleted');
    await expect(page.getByText(t('item:notFound.title'))).toBeVisible();
    await capture('item-deleted');

    await openPath(page, '/items/cached');
    await expect(page.getByRole('heading', { name: 'Desk lamp' })).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText(t('item:history.offline'))).toBeVisible();
    await capture('item-offline');
  });
});
