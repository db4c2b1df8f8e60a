import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

/** Names as wide and as awkward as the rules allow. */
export const HARD_NAMES = [
  'WWWWWWWWWWWWWWWWWWWW',
  'Maximiliana Oyelaran',
  '長谷川小左衛門三郎太郎次郎四郎五郎六郎七',
  '佐藤 あおい',
  '👨‍👩‍👧‍👦🏸 Zoë',
];

const layoutFaults = () => {
  const shown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]');
  const all = selector => [...document.querySelectorAll(selector)].filter(shown);
  const describe = fault => element => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  const small = all(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]',
  ).filter(element => Math.min(element.offsetWidth, element.offsetHeight) < 44);
  const clipped = all('div[dir=auto], h1, h2').filter(element => {
    const { left, right } = element.getBoundingClientRect();
    // The space at which a line wraps hangs outside it, and counts as overflow.
    const space = parseFloat(getComputedStyle(element).fontSize) * 0.4;
    return (
      left < 0 || right > innerWidth + 0.5 || element.scrollWidth > element.clientWidth + space
    );
  });
  return [...small.map(describe('Small target')), ...clipped.map(describe('Clipped'))];
};

/**
 * Checks what is on screen for small targets, clipped text and serious faults of access. With
 * SCREENSHOTS set to a folder, it also saves a picture there.
 */
export const inspect = async ({ page }, name) => {
  await page.waitForTimeout(400); // Contrast is misjudged while a sheet fades in.
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${page.viewportSize().width}-${name}.png`,
    });
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft([...serious, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
};
