import { DEMO_EMAILS } from '../dev/constants';
import { signInToSeededAccount } from './support/accounts';
import { API_URL, APP_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('the app contacts only our server, and sends no statistics by default', async ({
  page,
  openApp,
}) => {
  const urls: URL[] = [];
  page.on('request', request => urls.push(new URL(request.url())));

  await openApp('/', await signInToSeededAccount(DEMO_EMAILS.demo));
  for (const name of ['Deals', 'Events', 'Wishlist']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText(DEMO_EMAILS.demo)).toBeVisible();

  expect(new Set(urls.map(url => url.origin))).toEqual(new Set([APP_URL, API_URL]));
  expect(urls.filter(url => url.pathname === '/statistics')).toEqual([]);
});
