import type { Page } from '@playwright/test';
import { addGifts, createCollection, createEvent, listCollections } from '../src/api';
import type { TestAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { saveDemoProduct } from './support/saving';

async function createCollections({ client }: TestAccount, names: string[]): Promise<string[]> {
  const collectionIds = [];
  for (const name of names) {
    collectionIds.push((await createCollection({ client, body: { name } })).data.id);
  }
  return collectionIds;
}

function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

test('acceptance 01: a new account sees the empty state and 0/20', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByText('Share a product page to the app or paste a link.')).toBeVisible();
  await expect(page.getByText('0/20')).toBeVisible();
});

test('acceptance 04: an item in two collections and an event counts once', async ({
  page,
  account,
  openApp,
}) => {
  const { client } = account;
  const item = await saveDemoProduct(
    account,
    { title: 'Lamp' },
    await createCollections(account, ['Home', 'Gifts']),
  );
  const { data: event } = await createEvent({
    client,
    body: { title: 'Birthday', occasion: 'birthday' },
  });
  await addGifts({ client, path: { event_id: event.id }, body: { itemIds: [item.id] } });

  await openApp();

  await expect(getCard(page, 'Lamp')).toHaveCount(1);
  await expect(page.getByText('1/20')).toBeVisible();
  await getButton(page, 'Collections').click();
  await expect(page.getByRole('button', { name: /^(Home|Gifts) 1 item$/ })).toHaveCount(2);
});

test('acceptance 05: a bought item moves to Bought, and Restore returns it', async ({
  page,
  account,
  openApp,
}) => {
  await saveDemoProduct(account, { title: 'Lamp' });
  await openApp();

  await getCard(page, 'Lamp').click();
  await getButton(page, 'Mark bought').click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Paste a link' })).toBeVisible();

  await getButton(page, 'Collections').click();
  await getButton(page, 'Bought').click();
  await getButton(page, 'Restore Lamp').click();
  await expect(page.getByText('Nothing bought yet')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'Lamp')).toBeVisible();
});

test('search ignores case and diacritics', async ({ page, account, openApp }) => {
  await saveDemoProduct(account, { title: 'Żółta lampa' });
  await saveDemoProduct(account, { title: 'Tent' });
  await openApp();
  await expect(getCard(page, 'Tent')).toBeVisible();

  await page.getByRole('searchbox').fill('ZOLTA');

  await expect(getCard(page, 'Tent')).toBeHidden();
  await expect(getCard(page, 'Żółta lampa')).toBeVisible();
});

test('Lowest price puts the cheapest item first', async ({ page, account, openApp }) => {
  await saveDemoProduct(account, { title: 'Mug', price: 20 });
  await saveDemoProduct(account, { title: 'Sofa', price: 3000 });
  await openApp();
  const getLeftEdge = async (title: string) => (await getCard(page, title).boundingBox())?.x;
  const firstColumnEdge = await getLeftEdge('Sofa');

  await getButton(page, 'Sort by').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();

  await expect.poll(() => getLeftEdge('Mug')).toBe(firstColumnEdge);
});

test('dragging a collection saves the new order', async ({ page, account, openApp }) => {
  await createCollections(account, ['Home', 'Books', 'Trips']);
  await openApp('/collections');
  const lastHandle = (await page.getByRole('button', { name: 'Reorder Trips' }).boundingBox())!;
  const firstHandle = page.getByRole('button', { name: 'Reorder Home' });

  await firstHandle.hover();
  await page.mouse.down();
  // The row grows once the list has picked it up.
  await expect
    .poll(async () => (await firstHandle.boundingBox())?.width)
    .toBeGreaterThan(lastHandle.width);
  await page.mouse.move(lastHandle.x + 20, lastHandle.y + lastHandle.height, { steps: 20 });
  await page.mouse.up();

  const getNames = async () =>
    (await listCollections({ client: account.client })).data.map(({ name }) => name);
  await expect.poll(getNames).toEqual(['Books', 'Trips', 'Home']);
});

test('deleting the selected collection keeps its items on Wishlist', async ({
  page,
  account,
  openApp,
}) => {
  await saveDemoProduct(account, { title: 'Lamp' }, await createCollections(account, ['Home']));
  await openApp();
  await page.getByRole('radio', { name: 'Home' }).click();

  await getButton(page, 'Collections').click();
  await getButton(page, 'Actions for Home').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete “Home”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('Group your wishes')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getCard(page, 'Lamp')).toBeVisible();
});
