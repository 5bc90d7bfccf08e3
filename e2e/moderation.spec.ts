import type { Page } from '@playwright/test';
import { expectNoAxeViolations, signInToConsole } from './support/guest';
import { expect, test } from './support/guestFixtures';

async function sendReport(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Report this page' }).click();
  await page.getByLabel('Fraud or a scam').check();
  await page.getByLabel('Details (optional)').fill(text);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('status')).toContainText('A moderator will review this page.');
}

test('a reported event ends when a moderator takes it down', async ({
  page,
  event,
  createBrowserPage,
}) => {
  await page.goto(event.url);
  await sendReport(page, '<b>Asks for money</b>');
  const consolePage = await createBrowserPage();
  await signInToConsole(consolePage);
  const reportedEvent = consolePage.getByRole('article', { name: event.title });
  await expect(reportedEvent).toContainText('<b>Asks for money</b>');

  await reportedEvent.getByRole('button', { name: 'Take down', exact: true }).click();
  await reportedEvent.getByRole('button', { name: 'Take down event' }).click();

  await expect(page.getByRole('heading', { name: 'This event has ended' })).toBeVisible();
  await expect(page.locator('html')).not.toContainText(event.title);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('finds no violation in the console', async ({ page, event }) => {
      await page.goto(event.url);
      await sendReport(page, 'Asks for money');
      await signInToConsole(page);
      const reportedEvent = page.getByRole('article', { name: event.title });
      await expect(reportedEvent).toBeVisible();
      await expectNoAxeViolations(page);

      await reportedEvent.getByRole('button', { name: 'Dismiss' }).click();
      await expect(page.getByRole('status')).toHaveText('Report dismissed.');
      await page.getByRole('link', { name: 'Past decisions' }).click();
      await expect(page.getByText(event.title)).toBeVisible();
      await expectNoAxeViolations(page);

      await page.getByRole('button', { name: 'Sign out' }).click();
      await expect(page.getByRole('heading', { name: 'Moderator sign-in' })).toBeVisible();
      await expectNoAxeViolations(page);
    });
  });
}
