import { runDevCommand } from '../support/devCommands';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/webScreenshots';

describeVariants(() => {
  test('Password reset page', async ({ page, account, captureSizes }) => {
    const mail = await runDevCommand('print_reset_mail', account.email);
    const resetUrl = mail.split('\n').find(line => line.startsWith(API_URL)) ?? '';
    const submitPassword = async () => {
      await page.locator('#password').fill('a new password');
      await page.getByRole('button').click();
      await expect(page.locator('[href="wishfall://"]')).toBeVisible();
    };

    await page.goto(resetUrl);
    await captureSizes('reset-form');

    await submitPassword();
    await captureSizes('reset-done');

    await page.goto('about:blank');
    await page.goto(resetUrl);
    await submitPassword();
    await captureSizes('reset-link-used');
  });

  test('Terms and Privacy', async ({ page, captureSizes }) => {
    for (const name of ['terms', 'privacy']) {
      await page.goto(`${API_URL}/${name}`);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await captureSizes(name);
    }
  });
});
