import { test as screenshotTest } from './screenshots';

const DESKTOP = { width: 1280, height: 860 };

export const test = screenshotTest.extend<{ captureSizes(name: string): Promise<void> }>({
  // The German and Ukrainian variants exist to check the narrowest layout.
  captureSizes: async ({ page, viewport, language, capture }, provide) =>
    provide(async name => {
      await capture(name);
      if (language === 'en' && viewport) {
        await page.setViewportSize(DESKTOP);
        await capture(`${name}-desktop`);
        await page.setViewportSize(viewport);
      }
    }),
});

export { describeVariants, expect } from './screenshots';
