import type { Page } from '@playwright/test';
import { updateAccount } from '../src/api';
import { dragOnChart } from './support/chart';
import { runDevCommand } from './support/devCommands';
import { expect, test } from './support/fixtures';
import { saveDemoProduct } from './support/saving';

const LAMP = { title: 'Reading lamp', price: 100 };

async function dropPriceAndCheck(url: string, price: number): Promise<void> {
  await runDevCommand('drop_price', '--url', url, '--price', String(price));
}

async function waitForLiveConnection(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket', event => event.url().endsWith('/live'));
  await socket.waitForEvent('framereceived');
}

test('acceptance 06: a drop from 100 to 80 reaches the envelope and the chart', async ({
  page,
  account,
  openApp,
}) => {
  const item = await saveDemoProduct(account, LAMP);
  await openApp();
  await expect(page.getByText('Reading lamp')).toBeVisible();

  await dropPriceAndCheck(item.url, 80);

  await page.getByRole('button', { name: /1 unread/ }).click();
  await page.getByRole('button', { name: /Price drop, Reading lamp, 80.zł, was 100.zł/ }).click();
  await expect(page.getByRole('img', { name: /Latest price 80.zł.*highest 100.zł/ })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Down 20.zł/, /First price/]);

  await dragOnChart(page, 0.95);
  await expect(page.getByTestId('chart-readout')).toContainText('80 zł');
});

test('a drop to the target price is displayed as a push', async ({ page, account, openApp }) => {
  const item = await saveDemoProduct(account, LAMP);
  await updateAccount({ client: account.client, body: { pushToken: 'device' } });
  await Promise.all([waitForLiveConnection(page), openApp(`/items/${item.id}`)]);
  await page.getByRole('button', { name: /Target price/ }).click();
  await page.getByRole('textbox', { name: 'Target price' }).fill('85,50');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('14.50 zł to go')).toBeVisible();

  await dropPriceAndCheck(item.url, 80);

  await expect(page.getByText('Reached', { exact: true })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => wishfallDev.pushGateway.sentAlerts[0]?.alert.title))
    .toMatch(/^Target price reached: 80.zł, was 100.zł$/);
});
