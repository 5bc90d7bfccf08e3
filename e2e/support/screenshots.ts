import path from 'node:path';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { resources } from '../../src/locales/resources';
import { API_URL, REPOSITORY_DIRECTORY } from './environment';
import { test as appTest } from './fixtures';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = [
  { variant: 'light', language: 'en', colorScheme: 'light', viewport: PHONE },
  { variant: 'dark', language: 'en', colorScheme: 'dark', viewport: PHONE },
  { variant: 'de', language: 'de', colorScheme: 'light', viewport: SMALL_PHONE },
  { variant: 'uk', language: 'uk', colorScheme: 'light', viewport: SMALL_PHONE },
] as const;

type Namespace = keyof typeof resources.en;

interface ScreenshotFixtures {
  variant: string;
  /** The app's translations in the variant's language, such as `t('auth:signIn.submit')`. */
  t: TFunction<['common', ...Namespace[]]>;
  /** Writes `screenshots/<variant>/<name>.png`. */
  capture(name: string): Promise<void>;
}

/** Images load lazily, so those off screen or on a covered screen never complete. */
async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => {
      const { top, left } = image.getBoundingClientRect();
      const isOnScreen = image.checkVisibility() && top < innerHeight && left < innerWidth;
      return image.complete || !isOnScreen;
    }),
  );
}

export const test = appTest.extend<ScreenshotFixtures>({
  variant: ['light', { option: true }],

  // Seeded accounts are shared, so their language is replaced in the response instead of stored.
  page: async ({ page, language }, provide) => {
    await page.route(`${API_URL}/account`, async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), locale: language } });
    });
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  t: async ({ language }, provide) => {
    const options = { resources, lng: language, defaultNS: 'common' };
    await provide(
      await createInstance().init({ ...options, interpolation: { escapeValue: false } }),
    );
  },

  capture: async ({ page, variant }, provide) =>
    provide(async name => {
      await waitForImages(page);
      const file = path.join(REPOSITORY_DIRECTORY, 'screenshots', variant, `${name}.png`);
      await page.screenshot({ path: file, animations: 'disabled' });
    }),
});

/** Declares the tests once for each theme and language variant. */
export function describeVariants(declareTests: () => void): void {
  for (const options of VARIANTS) {
    test.describe(`@${options.variant}`, () => {
      test.use({
        ...options,
        locale: options.language,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      });
      declareTests();
    });
  }
}

export { expect } from './fixtures';
