import type { Page, Route } from '@playwright/test';
import { i18n } from '@/i18n';
import { test } from '../support/fixtures';

const ANIMATION_DURATION_MS = 900;

const ILLUSTRATION_URL = /illustrations(?:\/|%2F)([\w-]+)[.\w]*\.webp/;

const VARIANTS = [
  { language: 'sr', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { language: 'sr', colorScheme: 'dark', viewport: { width: 360, height: 640 } },
  { language: 'en', colorScheme: 'light', viewport: { width: 360, height: 640 } },
  { language: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
] as const;

export interface Variant {
  /** Translates into the variant's language, for finding controls. */
  t: typeof i18n.t;
  /** Saves screenshots/<variant>/<name>.png once the animations have ended. */
  capture: (page: Page, name: string) => Promise<void>;
}

/** A phone has the illustrations in its bundle, so an offline screen must show them too. */
function serveIllustration(route: Route) {
  const name = ILLUSTRATION_URL.exec(route.request().url())?.[1];
  return route.fulfill({ path: `assets/generated/illustrations/${name}.webp` });
}

/** Declares the tests once for each language, theme and size; `--grep sr-light` picks one. */
export function describeVariants(declareTests: (variant: Variant) => void) {
  for (const { language, colorScheme, viewport } of VARIANTS) {
    const variantName = `${language}-${colorScheme}-${viewport.width}`;
    test.describe(variantName, () => {
      test.use({ colorScheme, viewport, locale: language === 'sr' ? 'sr-Latn-RS' : 'en-US' });
      test.beforeEach(({ context }) => context.route(ILLUSTRATION_URL, serveIllustration));
      declareTests({
        t: i18n.getFixedT(language),
        async capture(page, name) {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        },
      });
    });
  }
}
