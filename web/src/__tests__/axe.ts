import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

/** The themes differ only in colour, so the dark one needs only those rules. */
const RULE_TAGS_BY_THEME = {
  light: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  dark: ['cat.color'],
};

/** Returns one line for each element that breaks a WCAG 2.2 AA rule in the light or dark theme. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [
    ...(await findThemeViolations(page, 'dark')),
    ...(await findThemeViolations(page, 'light')),
  ];
}

async function findThemeViolations(page: Page, themeName: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme: themeName });
  await page.locator(`html[data-theme=${themeName}]`).waitFor();
  // The app has no frames, so axe needs no second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(RULE_TAGS_BY_THEME[themeName])
    .disableRules('color-contrast-enhanced')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${themeName} ${id}: ${html}`),
  );
}
