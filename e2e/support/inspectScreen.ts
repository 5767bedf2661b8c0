import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 400;

/**
 * Checks the accessibility of the visible screen in both themes. With SCREENSHOT_DIR set, it writes the
 * screen's pictures instead. It changes the viewport and the text size, so it must be a test's last step.
 */
export async function inspectScreen(page: Page, stateName: string) {
  const outputDirectory = process.env.SCREENSHOT_DIR;
  if (outputDirectory) await writeScreenshots(page, path.join(outputDirectory, stateName));
  else await checkAccessibility(page);
}

async function checkAccessibility(page: Page) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    expect(await findSeriousViolations(page), `${colorScheme} theme`).toEqual([]);
  }
  expect(await findSmallControls(page), `controls under ${MIN_TOUCH_SIZE} points`).toEqual([]);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('main').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

function findSmallControls(page: Page) {
  return page
    .locator('main :is([role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):visible')
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
}

async function writeScreenshots(page: Page, pathPrefix: string) {
  for (const size of [REGULAR_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(size);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await writeScreenshot(page, `${pathPrefix}.${size.width}x${size.height}.${colorScheme}.png`);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await emulateLargestText(page);
  await writeScreenshot(page, `${pathPrefix}.large-text.png`);
}

async function writeScreenshot(page: Page, filePath: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({ path: filePath, style: '#dev-panel-handle { display: none }' });
}

/** Browsers have no system text size, so this scales each text variant as a phone set to 200% does. */
async function emulateLargestText(page: Page) {
  const rules = Object.values(TEXT_VARIANTS).map(
    ({ fontSize, lineHeight, maxScale }) =>
      `main [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * maxScale}px !important;
        line-height: ${lineHeight * maxScale}px !important;
      }`,
  );
  await page.addStyleTag({ content: rules.join('\n') });
}
