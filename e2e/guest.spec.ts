import type { Page, WebSocketRoute } from '@playwright/test';
import { deleteEvent, pauseEvent, removeGift, type EventDetail } from '../src/api';
import { createDemoProduct } from './support/demoStores';
import {
  blockStorage,
  createPublishedEvent,
  expectNoAxeViolations,
  getGiftCard,
  reserveAsAnotherGuest,
} from './support/guest';
import { expect, test } from './support/guestFixtures';

const getReserveButton = (page: Page) =>
  getGiftCard(page, 0).getByRole('button', { name: 'Reserve', exact: true });
const getCancelButton = (page: Page) =>
  getGiftCard(page, 0).getByRole('button', { name: 'Cancel my reservation' });
const getConfirmButton = (page: Page) => page.getByRole('button', { name: 'Confirm reservation' });

/** Returns when the page has subscribed and loaded its state, so later changes arrive live. */
async function openLivePage(page: Page, event: EventDetail): Promise<void> {
  await Promise.all([page.waitForResponse(`${event.url}/state`), page.goto(event.url)]);
}

/** Reserves the first gift and returns the private link. */
async function reserveFirstGift(page: Page): Promise<string> {
  await getReserveButton(page).click();
  await page.getByLabel('Your name (optional)').fill('Ola');
  await getConfirmButton(page).click();
  const dialog = page.getByRole('dialog', { name: 'You’ve reserved this gift' });
  const privateLink = await dialog.getByRole('textbox').inputValue();
  await dialog.getByRole('button', { name: 'Close' }).click();
  return privateLink;
}

test('acceptance 09: another guest sees a reserved gift with Reserve disabled', async ({
  page,
  event,
  createBrowserPage,
}) => {
  const otherPage = await createBrowserPage();
  await Promise.all([page.goto(event.url), otherPage.goto(event.url)]);

  await reserveFirstGift(page);
  await otherPage.reload();

  await expect(getGiftCard(otherPage, 0).getByText('Reserved', { exact: true })).toBeVisible();
  await expect(getReserveButton(otherPage)).toBeDisabled();
});

test('acceptance 10: a paused event says so and Reserve fails', async ({
  page,
  account,
  event,
}) => {
  await page.goto(event.url);
  await getReserveButton(page).click();

  await pauseEvent({ client: account.client, path: { event_id: event.id } });
  await getConfirmButton(page).click();

  await expect(page.getByRole('alert')).toHaveText('Reservations paused. Try again later.');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('main').getByText('Reservations paused')).toBeVisible();
  await expect(getReserveButton(page)).toBeDisabled();
});

test('acceptance 12: a Polish browser gets the page in Polish', async ({
  event,
  createBrowserPage,
}) => {
  const page = await createBrowserPage({ locale: 'pl' });

  await page.goto(event.url);

  await expect(page.getByRole('heading', { name: 'Wolne: 2 z 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Zarezerwuj' })).toHaveCount(2);
});

test('the switcher changes the language', async ({ page, event }) => {
  await page.goto(event.url);

  await page.locator('summary').click();
  await page.getByRole('link', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: '2 von 2 Geschenken noch frei' })).toBeVisible();
});

test('reservations appear without a reload', async ({ page, account, event }) => {
  await openLivePage(page, event);

  await reserveAsAnotherGuest(account, event, 0);
  await expect(page.getByRole('heading', { name: '1 of 2 gifts still available' })).toBeVisible();
  await reserveAsAnotherGuest(account, event, 1);

  await expect(page.getByText('Every gift is taken')).toBeVisible();
});

test('a removed gift disappears without a reload', async ({ page, account, event }) => {
  await openLivePage(page, event);

  const path = { event_id: event.id, gift_id: event.gifts[0]?.id ?? '' };
  await removeGift({ client: account.client, path });

  await expect(page.getByRole('heading', { name: '1 of 1 gift still available' })).toBeVisible();
});

test('a deleted event turns into the not-found page', async ({ page, account, event }) => {
  await openLivePage(page, event);

  await deleteEvent({ client: account.client, path: { event_id: event.id } });

  await expect(page.getByRole('heading', { name: 'We can’t find this event' })).toBeVisible();
});

test('a reconnection loads the reservations that the page missed', async ({
  page,
  account,
  event,
}) => {
  // A route that never connects to the server delivers no message.
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/live$/, socket => sockets.push(socket));
  await openLivePage(page, event);
  await reserveAsAnotherGuest(account, event, 0);

  await sockets[0]?.close();

  await expect(getReserveButton(page)).toBeDisabled();
});

test('the slower of two guests gets "Already reserved"', async ({ page, account, event }) => {
  await page.goto(event.url);
  await getReserveButton(page).click();

  await reserveAsAnotherGuest(account, event, 0);
  await getConfirmButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Already reserved');
  await expect(page.getByRole('button', { name: 'Choose another gift' })).toBeFocused();
});

test('a guest can cancel after a reload', async ({ page, event }) => {
  await page.goto(event.url);
  await reserveFirstGift(page);

  await page.reload();
  await getCancelButton(page).click();

  await expect(getReserveButton(page)).toBeEnabled();
});

test('a reservation whose response was lost belongs to the guest', async ({ page, event }) => {
  await page.route(`${event.url}/reserve`, async route => {
    await route.fetch();
    await route.abort();
  });
  await page.goto(event.url);

  await getReserveButton(page).click();
  await getConfirmButton(page).click();

  await expect(page.getByRole('alert')).toContainText('We couldn’t reach Wishfall');
  await expect(getGiftCard(page, 0)).toContainText('Reserved by you');
});

test('the private link cancels from another browser', async ({
  page,
  event,
  createBrowserPage,
}) => {
  await page.goto(event.url);
  const privateLink = await reserveFirstGift(page);
  const otherPage = await createBrowserPage();

  await otherPage.goto(privateLink);
  await getCancelButton(otherPage).click();

  await expect(otherPage).toHaveURL(event.url);
  await expect(getReserveButton(page)).toBeEnabled();
});

test('with storage blocked, the private link still cancels', async ({ page, event }) => {
  await blockStorage(page);
  await page.goto(event.url);
  await expect(page.getByText('This browser won’t remember your reservation')).toBeVisible();
  const privateLink = await reserveFirstGift(page);
  await page.reload();
  await expect(getReserveButton(page)).toBeDisabled();

  await page.goto(privateLink);
  await getCancelButton(page).click();

  await expect(getReserveButton(page)).toBeEnabled();
});

test('actions are disabled only while offline', async ({ page, context, event }) => {
  await openLivePage(page, event);

  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getReserveButton(page)).toBeDisabled();
  await context.setOffline(false);

  await expect(getReserveButton(page)).toBeEnabled();
});

test('a gift can be reserved by keyboard, and the focus returns to it', async ({ page, event }) => {
  await page.goto(event.url);

  await getReserveButton(page).press('Enter');
  await page.getByLabel('Your name (optional)').press('Enter');
  await expect(page.getByRole('dialog', { name: 'You’ve reserved this gift' })).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(getCancelButton(page)).toBeFocused();
});

test('text without spaces causes no horizontal scroll', async ({ page, account }) => {
  const item = { url: (await createDemoProduct()).url, title: 'W'.repeat(300) };
  const fields = { title: 'W'.repeat(80), note: 'W'.repeat(500) };
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto((await createPublishedEvent(account, [item], fields)).url);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('finds no violation on the guest page', async ({ page, account, event }) => {
      await reserveAsAnotherGuest(account, event, 1);
      await page.goto(event.url);
      await getReserveButton(page).click();
      await expectNoAxeViolations(page);

      await getConfirmButton(page).click();
      await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
      await expectNoAxeViolations(page);

      await page.keyboard.press('Escape');
      await expectNoAxeViolations(page);

      await page.getByRole('button', { name: 'Report this page' }).click();
      await expectNoAxeViolations(page);
    });
  });
}
