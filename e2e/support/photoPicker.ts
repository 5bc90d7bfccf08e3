import type { Page } from '@playwright/test';

/** Presses the button that opens the photo library and picks a picture of the page itself. */
export async function pickPhoto(page: Page, buttonName: string): Promise<void> {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
