import type { Page } from '@playwright/test';
import { addGifts, createCollection, createEvent, createItem, listCollections } from '../src/api';
import type { TestAccount } from './support/accounts';
import { createDemoProduct } from './support/demoStores';
import { expect, test } from './support/fixtures';

async function saveProduct(
  { client }: TestAccount,
  title: string,
  price = 100,
  collectionIds: string[] = [],
) {
  const { url } = await createDemoProduct({ title, price });
  return (await createItem({ client, body: { url, collectionIds } })).data;
}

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

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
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
  const item = await saveProduct(
    account,
    'Lamp',
    100,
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
  await pressButton(page, 'Collections');
  await expect(page.getByRole('button', { name: /^(Home|Gifts) 1 item$/ })).toHaveCount(2);
});

test('acceptance 05: a bought item moves to Bought, and Restore returns it', async ({
  page,
  account,
  openApp,
}) => {
  await saveProduct(account, 'Lamp');
  await openApp();

  await getCard(page, 'Lamp').click();
  await pressButton(page, 'Mark bought');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Paste a link' })).toBeVisible();

  await pressButton(page, 'Collections');
  await pressButton(page, 'Bought');
  await pressButton(page, 'Restore Lamp');
  await expect(page.getByText('Nothing bought yet')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Lamp')).toBeVisible();
});

test('search ignores case and diacritics', async ({ page, account, openApp }) => {
  await saveProduct(account, 'Żółta lampa');
  await saveProduct(account, 'Tent');
  await openApp();
  await expect(getCard(page, 'Tent')).toBeVisible();

  await page.getByRole('searchbox').fill('ZOLTA');

  await expect(getCard(page, 'Tent')).toBeHidden();
  await expect(getCard(page, 'Żółta lampa')).toBeVisible();
});

test('Lowest price puts the cheapest item first', async ({ page, account, openApp }) => {
  await saveProduct(account, 'Mug', 20);
  await saveProduct(account, 'Sofa', 3000);
  await openApp();
  const getLeftEdge = async (title: string) => (await getCard(page, title).boundingBox())?.x;
  const firstColumnEdge = await getLeftEdge('Sofa');

  await pressButton(page, 'Sort by');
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
  await saveProduct(account, 'Lamp', 100, await createCollections(account, ['Home']));
  await openApp();
  await page.getByRole('radio', { name: 'Home' }).click();

  await pressButton(page, 'Collections');
  await pressButton(page, 'Actions for Home');
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete “Home”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('Group your wishes')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getCard(page, 'Lamp')).toBeVisible();
});
