import { buildItem } from '../../test/itemFactories';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/screenshots';

describeVariants(() => {
  test('Recovery after a render error', async ({ page, pageProblems, openApp, t, capture }) => {
    // React throws on an object as a text child.
    const item = { ...buildItem({ photo: null }), title: { isInvalid: true } };
    await page.route(`${API_URL}/items/${item.id}`, route => route.fulfill({ json: item }));
    await openApp(`/items/${item.id}`);
    await expect(page.getByText(t('profile:recovery.message'))).toBeVisible();
    await capture('recovery');

    // React logs the error that this test causes.
    expect(pageProblems.splice(0).join()).toContain('Objects are not valid as a React child');
  });
});
