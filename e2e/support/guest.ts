import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_PASSWORD, MODERATOR_EMAIL } from '../../dev/constants';
import {
  addGifts,
  createEvent,
  createItem,
  publishEvent,
  reserveGift,
  type EventCreation,
  type EventDetail,
  type ItemCreate,
} from '../../src/api';
import type { TestAccount } from './accounts';
import { API_URL } from './environment';

export async function createPublishedEvent(
  { client }: TestAccount,
  items: ItemCreate[],
  fields: Partial<EventCreation> = {},
): Promise<EventDetail> {
  const body = { title: 'My 30th birthday', occasion: 'birthday', ...fields } as const;
  const path = { event_id: (await createEvent({ client, body })).data.id };
  if (items.length > 0) {
    const responses = await Promise.all(items.map(item => createItem({ client, body: item })));
    await addGifts({ client, path, body: { itemIds: responses.map(({ data }) => data.id) } });
  }
  return (await publishEvent({ client, path })).data;
}

export async function reserveAsAnotherGuest(
  { client }: TestAccount,
  event: EventDetail,
  giftIndex: number,
): Promise<void> {
  await reserveGift({
    client,
    path: { slug: event.slug },
    headers: { 'X-Guest-Token': randomUUID() },
    body: { giftId: event.gifts[giftIndex]?.id ?? '' },
  });
}

export function getGiftCard(page: Page, giftIndex: number): Locator {
  return page.getByRole('main').getByRole('listitem').nth(giftIndex);
}

/** Makes every access throw, as it does in a browser that blocks site data. */
export async function blockStorage(page: Page): Promise<void> {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    }),
  );
}

export async function signInToConsole(page: Page, password = DEMO_PASSWORD): Promise<void> {
  await page.goto(`${API_URL}/admin`);
  await page.getByLabel('Email').fill(MODERATOR_EMAIL);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  // Preloading fetches stylesheets from a script, and the pages have no media to preload.
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(node => node.html)])).toEqual([]);
}
