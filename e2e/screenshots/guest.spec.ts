import { finishEvent, pauseEvent, reportEvent } from '../../src/api';
import { createDemoProduct } from '../support/demoStores';
import { API_URL, getDemoStoreUrl } from '../support/environment';
import {
  blockStorage,
  createPublishedEvent,
  getGiftCard,
  reserveAsAnotherGuest,
  signInToConsole,
} from '../support/guest';
import { describeVariants, expect, test } from '../support/webScreenshots';

const BIRTHDAY = { date: '2027-02-14', note: 'Cake at six. No pressure, just ideas!' };
const ITEMS = [
  getDemoStoreUrl('kadrfoto', '/products/instant-camera-onestep'),
  getDemoStoreUrl('szlak', '/products/cruiser-skateboard'),
  getDemoStoreUrl('zelenyidim', '/products/cactus-in-clay-pot'),
  getDemoStoreUrl('domowo', '/products/pendant-lamp-lumo'),
].map(url => ({ url }));

describeVariants(() => {
  test('Guest page: reserving', async ({ page, context, account, captureSizes }) => {
    const event = await createPublishedEvent(account, ITEMS, BIRTHDAY);
    await reserveAsAnotherGuest(account, event, 2);
    await page.goto(event.url);
    await getGiftCard(page, 0).locator('[data-action=reserve]').click();
    await captureSizes('guest-reserve');

    await page.locator('#reserve-form [type=submit]').click();
    await expect(page.locator('#reserved-dialog')).toBeVisible();
    await captureSizes('guest-reserved');

    await page.goto(event.url);
    await expect(page.locator('[data-action=cancel]')).toBeVisible();
    await captureSizes('guest');

    await page.locator('summary').click();
    await captureSizes('guest-languages');

    await page.goto(event.url);
    await getGiftCard(page, 1).locator('[data-action=reserve]').click();
    await reserveAsAnotherGuest(account, event, 1);
    await page.locator('#reserve-form [type=submit]').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureSizes('guest-already-reserved');

    await reserveAsAnotherGuest(account, event, 3);
    await page.goto(event.url);
    await captureSizes('guest-all-reserved');

    await page.locator('#open-report').click();
    await page.locator('[value=spam]').check();
    await captureSizes('guest-report');

    await page.keyboard.press('Escape');
    await context.setOffline(true);
    await expect(page.locator('#offline-banner')).toBeVisible();
    await captureSizes('guest-offline');
  });

  test('Guest page: states', async ({ page, account, captureSizes }) => {
    const event = await createPublishedEvent(account, ITEMS, BIRTHDAY);
    const request = { client: account.client, path: { event_id: event.id } };
    const capturePage = async (url: string, name: string) => {
      await page.goto(url);
      await captureSizes(name);
    };

    await capturePage(event.previewUrl, 'guest-preview');
    await pauseEvent(request);
    await capturePage(event.url, 'guest-paused');
    await finishEvent(request);
    await capturePage(event.url, 'guest-ended');
    await capturePage((await createPublishedEvent(account, [])).url, 'guest-no-gifts');
    await capturePage(`${API_URL}/e/unknown`, 'guest-not-found');
    await blockStorage(page);
    await capturePage((await createPublishedEvent(account, ITEMS)).url, 'guest-storage-blocked');
  });

  test('Guest page: long text and missing photos', async ({ page, account, captureSizes }) => {
    const products = await Promise.all(
      ['W'.repeat(300), ...Array(8).fill('Hand-glazed stoneware dinner set for six people')].map(
        title => createDemoProduct({ title, price: 12999.99, hasPhoto: false, inStock: false }),
      ),
    );
    const event = await createPublishedEvent(
      account,
      products.map(({ url }) => ({ url })),
      {
        title: 'Aleksandra and Maximilian are finally getting married in the Tatra Mountains',
        occasion: 'wedding',
        date: '2027-09-25',
        note: 'Your company is the best gift.\nIf you would like to bring more, here are some ideas.',
      },
    );
    await reserveAsAnotherGuest(account, event, 1);
    await page.goto(event.url);
    await captureSizes('guest-long-text');
  });

  test('Console', async ({ page, account, language, captureSizes }) => {
    test.skip(language !== 'en', 'The console is in English only.');
    const event = await createPublishedEvent(account, ITEMS, { title: account.email });
    await reportEvent({
      client: account.client,
      path: { slug: event.slug },
      headers: { 'X-Guest-Token': account.email },
      body: { reason: 'spam' },
    });
    await signInToConsole(page, 'incorrect password');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureSizes('console-sign-in');

    await signInToConsole(page);
    const reportedEvent = page.getByRole('article', { name: event.title });
    await expect(reportedEvent).toBeVisible();
    await captureSizes('console-reports');

    await reportedEvent.getByRole('button', { name: 'Take down', exact: true }).click();
    await captureSizes('console-take-down');

    await reportedEvent.getByRole('button', { name: 'Take down event' }).click();
    await page.getByRole('link', { name: 'Past decisions' }).click();
    await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
    await captureSizes('console-decisions');

    await page.goto(event.url);
    await captureSizes('guest-removed');
  });
});
