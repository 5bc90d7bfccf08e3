import { createItem, getAccount, getItem, listItems } from '../src/api';
import { createDemoProduct } from './support/demoStores';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/photoPicker';
import { buildSharePath, fillFreePlan, FREE_ITEM_LIMIT, getSaveButton } from './support/saving';

test('acceptance 02: a shared link is previewed and saved', async ({ page, openApp }) => {
  const product = await createDemoProduct({ title: 'Walnut side table', price: 349 });

  await openApp(buildSharePath(`Look what I found ${product.shortUrl}`));

  await expect(page.getByLabel('Title')).toHaveValue('Walnut side table');
  await expect(page.getByLabel('Price', { exact: true })).toHaveValue('349');
  await expect(page.locator('img[src$="/detail.jpg"]')).not.toHaveJSProperty('naturalWidth', 0);

  await getSaveButton(page).click();

  await expect(page.getByRole('button', { name: /Walnut side table/ })).toBeVisible();
  await expect(page.getByText('1/20')).toBeVisible();
});

test('acceptance 03: a 21st item opens Paywall and is not saved', async ({
  page,
  account,
  openApp,
}) => {
  await fillFreePlan(account);
  const paywallHeading = page.getByRole('heading', { name: 'Room for every wish' });
  await openApp();
  await expect(page.getByText('20/20')).toBeVisible();

  await page.getByRole('button', { name: 'Add item' }).click();
  await expect(paywallHeading).toBeVisible();

  await page.goto(buildSharePath((await createDemoProduct()).url));
  await getSaveButton(page).click();
  await expect(paywallHeading).toBeVisible();

  expect((await getAccount({ client: account.client })).data.itemCount).toBe(FREE_ITEM_LIMIT);
});

test('a duplicate opens the existing item, even at the limit', async ({
  page,
  account,
  openApp,
}) => {
  const product = await fillFreePlan(account);

  await openApp(buildSharePath(product.shortUrl));

  await expect(page.getByRole('heading', { name: product.title })).toBeVisible();
  await expect(page.getByText('You’ve already saved this item')).toBeVisible();
});

test('a link of a blocking store is saved with a typed title and a picked photo', async ({
  page,
  account,
  openApp,
}) => {
  const product = await createDemoProduct({ store: 'gigamarket' });
  await openApp('/add-item');

  await page.getByLabel('Product link').fill(product.url);
  await expect(page.getByText('This store doesn’t let us read its pages')).toBeVisible();
  await page.getByLabel('Title').fill('Laptop for work');
  await pickPhoto(page, 'Add a photo');
  await getSaveButton(page).click();
  await expect(page.getByText('1/20')).toBeVisible();
  await expect(page.getByText('Saved to your wishlist')).toBeVisible();

  const { items } = (await listItems({ client: account.client })).data;
  expect(items).toMatchObject([
    { title: 'Laptop for work', priceTracked: false, photo: { width: expect.any(Number) } },
  ]);
});

test('Edit item stores a title and a target price', async ({ page, account, openApp }) => {
  const { client } = account;
  const { url } = await createDemoProduct();
  const item = (await createItem({ client, body: { url } })).data;
  await openApp(`/items/${item.id}/edit`);

  await page.getByLabel('Title').fill('Käse & Öl');
  await page.getByLabel('Target price').fill('79,50');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /Käse & Öl/ })).toBeVisible();

  expect((await getItem({ client, path: { item_id: item.id } })).data.targetPrice).toBe('79.50');
});
