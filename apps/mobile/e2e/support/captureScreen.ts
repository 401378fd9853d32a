import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { type CDPSession, expect, type Page } from '@playwright/test';
import { spacing } from '@/ui/tokens';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 250;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .join();

/** The last display is the default one, which the test continues on. */
const displays = [
  { name: 'small', width: 320, height: 568, top: 20, bottom: 0, fontScale: 1 },
  { name: 'large-text', width: 390, height: 844, top: 47, bottom: 34, fontScale: 2 },
  { name: 'regular', width: 390, height: 844, top: 47, bottom: 34, fontScale: 1 },
];

const devToolsSessions = new WeakMap<Page, CDPSession>();

async function applyDisplay(
  page: Page,
  { width, height, top, bottom, fontScale }: (typeof displays)[number],
) {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
  await page.evaluate(
    (scale) => (document.documentElement.style.fontSize = `${scale * 100}%`),
    fontScale,
  );
}

async function findSeriousViolations(page: Page) {
  // Keyboard scrolling is a browser concern; a phone's screen reader scrolls any scroll view.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 120)} ${node.failureSummary}`),
    );
}

/** Returns the controls that are smaller than a thumb. A link inside a sentence is exempt. */
function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { offsetWidth, offsetHeight } = control as HTMLElement;
            return (
              getComputedStyle(control).display !== 'inline' &&
              !control.closest('[aria-hidden="true"]') &&
              Math.min(offsetWidth, offsetHeight) < minSize
            );
          })
          .map((control) => control.ariaLabel ?? control.textContent),
      spacing.touch,
    );
}

/** Saves the current screen for each display and theme, and checks its accessibility. */
export async function captureScreen({ page }: Phone, name: string) {
  expect.soft(await findSmallTargets(page), `${name}, touch targets`).toEqual([]);
  for (const display of displays) {
    await applyDisplay(page, display);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${display.name}.${colorScheme}.png`),
      });
      if (display.name === 'regular')
        expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
