import { createItem, getEvent } from '../src/api';
import type { TestAccount } from './support/accounts';
import { createDemoProduct } from './support/demoStores';
import { expect, test } from './support/fixtures';
import { createPublishedEvent, getGiftCard, reserveAsAnotherGuest } from './support/guest';
import { getButton } from './support/locators';

async function createEventWithGifts(account: TestAccount, titles: string[]) {
  const products = await Promise.all(titles.map(title => createDemoProduct({ title })));
  const items = products.map(({ url }) => ({ url }));
  return createPublishedEvent(account, items);
}

test('acceptance 11: in surprise mode the owner sees no reserved marker', async ({
  page,
  account,
  openApp,
}) => {
  const event = await createEventWithGifts(account, ['Lamp', 'Tent']);
  await reserveAsAnotherGuest(account, event, 0);

  await openApp(`/events/${event.id}`);

  await expect(getButton(page, 'Remove Lamp')).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.getByText(/reserved/i)).toHaveCount(0);

  // The marker appears with surprise mode off, so its absence above is not an accident.
  await page.getByRole('switch').click();
  await getButton(page, 'Turn off').click();
  await expect(page.getByRole('button', { name: /^Lamp .* Reserved$/ })).toBeVisible();
});

test('Preview shows a reserved gift as it shows an available one', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const event = await createEventWithGifts(account, ['Lamp']);
  await reserveAsAnotherGuest(account, event, 0);
  await openApp(`/events/${event.id}`);

  const [previewPage] = await Promise.all([
    context.waitForEvent('page'),
    getButton(page, 'Preview').click(),
  ]);

  await expect(getGiftCard(previewPage, 0)).toContainText('Lamp');
  await expect(previewPage.getByText('Reserved', { exact: true })).toBeHidden();
});

test('an event goes from creation through a reservation to its end', async ({
  page,
  context,
  browser,
  account,
  openApp,
}) => {
  const { url } = await createDemoProduct({ title: 'Lamp' });
  await createItem({ client: account.client, body: { url } });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const guestPage = await browser.newPage();
  await openApp('/events');

  await test.step('the owner creates an event without surprise mode', async () => {
    await getButton(page, 'New event').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Housewarming');
    await page.getByRole('button', { name: /^Date/ }).click();
    await getButton(page, 'Next month').click();
    await page.getByRole('button', { name: /^\d{4}-\d{2}-15$/ }).click();
    await page.getByRole('switch').click();
    await getButton(page, 'Create event').click();
    await expect(page.getByRole('heading', { name: 'Housewarming' })).toBeVisible();
  });

  await test.step('the owner adds a gift, publishes and copies the link', async () => {
    await getButton(page, 'Add gifts').click();
    await page.getByRole('checkbox', { name: /^Lamp, / }).click();
    await getButton(page, 'Add 1 gift').click();
    await getButton(page, 'Publish').click();
    await getButton(page, 'Copy link').click();
    await expect(page.getByText('Link copied')).toBeVisible();
  });

  await test.step('a guest reserves, and the owner sees it without a reload', async () => {
    await guestPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
    await getButton(guestPage, 'Reserve').click();
    await guestPage.getByLabel('Your name (optional)').fill('Ola');
    await getButton(guestPage, 'Confirm reservation').click();
    await expect(page.getByText('Reserved by Ola')).toBeVisible();
  });

  await test.step('the owner pauses', async () => {
    await getButton(page, 'Pause').click();
    await expect(guestPage.getByText('Reservations paused', { exact: true })).toBeVisible();
  });

  await test.step('the owner finishes, and the list shows it', async () => {
    await getButton(page, 'Finish').click();
    await getButton(page, 'Finish event').click();
    await expect(guestPage.getByRole('heading', { name: 'This event has ended' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('button', { name: /^Housewarming, Finished, 15 / })).toBeVisible();
  });

  await guestPage.close();
});

test('dragging a gift saves the new order', async ({ page, account, openApp }) => {
  const event = await createEventWithGifts(account, ['Lamp', 'Tent', 'Sofa']);
  await openApp(`/events/${event.id}`);
  const target = (await getButton(page, 'Reorder Tent').boundingBox())!;

  await getButton(page, 'Reorder Lamp').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Reorder Lamp')).toBeFocused();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  const getTitles = async () => {
    const { data } = await getEvent({ client: account.client, path: { event_id: event.id } });
    return data.gifts.map(({ title }) => title);
  };
  await expect.poll(getTitles).toEqual(['Tent', 'Lamp', 'Sofa']);
});
