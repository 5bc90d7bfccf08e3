import type { Page } from '@playwright/test';

import { DEMO_EMAILS } from '../../dev/constants';
import { signInToSeededAccount } from '../support/accounts';
import { createDemoProduct } from '../support/demoStores';
import { API_URL } from '../support/environment';
import { createPublishedEvent, reserveAsAnotherGuest } from '../support/guest';
import { describeVariants, expect, test } from '../support/screenshots';

const LONG_TITLE = 'Goldenehochzeitsfeierlichkeiten von Oma und Opa mit der ganzen großen Familie';
const SEEDED_EVENT_TITLES = {
  draft: 'Our wedding',
  paused: 'Housewarming',
  finished: 'Name day',
  removed: 'Win a free road bike',
} as const;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getCard = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}, `) });

describeVariants(() => {
  test('Events in every state', async ({ page, context, openApp, t, capture }) => {
    await openApp('/events', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(getCard(page, 'My 30th birthday')).toBeVisible();
    await capture('events');

    for (const state of ['draft', 'paused', 'finished', 'removed'] as const) {
      await getCard(page, SEEDED_EVENT_TITLES[state]).click();
      await expect(page.getByText(t(`events:notices.${state}.message`))).toBeVisible();
      await capture(`event-${state}`);
      await getButton(page, t('actions.back')).click();
    }
    await getCard(page, SEEDED_EVENT_TITLES.removed).scrollIntoViewIfNeeded();
    await capture('events-ended');

    await context.setOffline(true);
    await getCard(page, SEEDED_EVENT_TITLES.paused).click();
    await expect(getButton(page, t('events:actions.resume'))).toBeDisabled();
    await capture('event-offline');
  });

  test('Published event, dialogs and gift picker', async ({ page, openApp, t, capture }) => {
    const captureDialog = async (name: string) => {
      await expect(page.getByRole('dialog')).toBeVisible();
      await capture(name);
      await page.getByRole('dialog').getByRole('button').last().click();
      await expect(page.getByRole('dialog')).toBeHidden();
    };

    await openApp('/events', await signInToSeededAccount(DEMO_EMAILS.demo));
    await getCard(page, 'My 30th birthday').click();
    await expect(page.getByRole('switch')).toBeVisible();
    await capture('event-published');

    await page.getByRole('switch').click();
    await captureDialog('event-reveal');
    await getButton(page, t('events:actions.finish')).click();
    await captureDialog('event-finish');
    await getButton(page, t('events:deletion.action')).click();
    await captureDialog('event-delete');
    await getButton(page, t('events:removal.action', { title: 'Canvas high-tops' })).click();
    await captureDialog('event-remove-gift');

    await getButton(page, t('events:edit')).click();
    await expect(getButton(page, t('actions.save'))).toBeVisible();
    await capture('event-form-edit');
    await getButton(page, t('actions.close')).click();

    await getButton(page, t('events:gifts.addShort')).click();
    await page.getByRole('checkbox', { name: /^Tufted sofa/ }).click();
    await capture('gift-picker');
    await page.getByRole('searchbox').fill('grand piano');
    await expect(page.getByText(t('wishlist:noMatches.title'))).toBeVisible();
    await capture('gift-picker-no-matches');
  });

  test('First event', async ({ page, openApp, t, capture }) => {
    await openApp('/events');
    await expect(page.getByText(t('events:empty.title'))).toBeVisible();
    await capture('events-empty');

    await getButton(page, t('events:new')).click();
    await getButton(page, t('events:form.create')).click();
    await expect(page.getByText(t('events:form.titleRequired'))).toBeVisible();
    await capture('event-form-invalid');

    await page.getByRole('textbox', { name: t('events:form.title') }).fill('Ola turns seven');
    await getButton(page, t('events:form.create')).click();
    await expect(page.getByText(t('events:gifts.empty.title'))).toBeVisible();
    await capture('event-no-gifts');

    await getButton(page, t('events:gifts.add')).click();
    await expect(page.getByText(t('events:picker.empty.title'))).toBeVisible();
    await capture('gift-picker-empty');
  });

  test('Long text and missing photos', async ({ page, account, openApp, capture }) => {
    const products = [
      await createDemoProduct({ hasPhoto: false, price: 1234567.89 }),
      await createDemoProduct(),
    ];
    const items = products.map(({ url }) => ({ url, title: LONG_TITLE }));
    const event = await createPublishedEvent(account, items, {
      title: LONG_TITLE,
      surprise: false,
    });
    await reserveAsAnotherGuest(account, event, 0);
    await createPublishedEvent(account, [], { title: 'Our wedding', occasion: 'wedding' });

    await openApp('/events');
    await expect(getCard(page, LONG_TITLE)).toBeVisible();
    await capture('events-long-text');

    await getCard(page, LONG_TITLE).click();
    await expect(page.getByRole('switch')).toBeVisible();
    await capture('event-long-text');
  });

  test('Events while loading and after a failure', async ({
    page,
    account,
    openApp,
    t,
    capture,
  }) => {
    const event = await createPublishedEvent(account, []);
    // A handler that never answers keeps the request pending.
    await page.route(`${API_URL}/events{,/*}`, () => {});

    await openApp(`/events/${event.id}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('event-loading');

    await page.goto('/events');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('events-loading');

    await page.route(`${API_URL}/events`, route => route.abort());
    await page.reload();
    await expect(page.getByText(t('loadError.title'))).toBeVisible();
    await capture('events-error');
  });
});
