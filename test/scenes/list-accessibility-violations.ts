import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Phone screen readers scroll a region without keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
/** With Reduce Motion, an entrance is a fade during which contrast is too low. */
const FADE_SETTLE_MS = 200;
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"][tabindex]`)
  .concat('input', 'textarea')
  .join(',');

async function listAxeViolations(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES);
  const { violations } = await axe.analyze();
  // react-native-web removes the role of a modal beneath another, and leaves its aria-modal.
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !(id === 'aria-allowed-attr' && html.includes('aria-modal')))
      .map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`),
  );
}

function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetWidth > 0)
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => {
          const name = control.ariaLabel ?? control.innerText;
          return `touch-target: "${name}" is ${control.offsetWidth} × ${control.offsetHeight}`;
        }),
    MIN_TARGET_SIZE,
  );
}

/** Returns one line per offending element. The page must have Reduce Motion on. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.waitForTimeout(FADE_SETTLE_MS);
  return [...(await listAxeViolations(page)), ...(await listSmallTouchTargets(page))];
}
