import { expect, type Locator, type Page } from '@playwright/test';

import { button } from './library';

/** More than any screen has controls, so running out of them means a trap or a control left out. */
const MAX_TABS = 60;

/** Runs in the page. Focus also rests, unseen, on the body and on the start of a screen. */
function inspectFocus(target: Element) {
  const focused = document.activeElement!;
  const { outlineStyle } = getComputedStyle(focused);
  const [{ left, top, width, height } = new DOMRect()] = focused.getClientRects();
  const isInSight = [0.1, 0.5, 0.9].some((share) =>
    focused.contains(document.elementFromPoint(left + width / 2, top + height * share)),
  );
  const isControl = !focused.matches('body, iframe, [tabindex="-1"]:empty');
  const fault = (!isInSight && 'Covered') || (outlineStyle === 'none' && 'No ring');
  return {
    arrived: focused === target,
    isPast: target.compareDocumentPosition(focused) === Node.DOCUMENT_POSITION_FOLLOWING,
    fault: isControl && fault ? `${fault}: ${focused.outerHTML.slice(0, 200)}` : null,
  };
}

/**
 * Tabs towards `target`, or the long way round with `key`, until it has the focus. Each stop on
 * the way must come into sight, and be ringed.
 */
export async function tabTo(target: Locator, key?: 'Tab' | 'Shift+Tab') {
  for (let tabs = 0; tabs < MAX_TABS; tabs++) {
    const { arrived, isPast, fault } = await target.evaluate(inspectFocus);
    if (fault)
      await expect.poll(() => target.evaluate(inspectFocus)).toMatchObject({ fault: null });
    if (arrived) return;
    await target.page().keyboard.press(key ?? (isPast ? 'Shift+Tab' : 'Tab'));
  }
  throw new Error(`Tab never reached ${target}`);
}

/** Reaches each of these buttons in turn, and presses Enter on it. */
export async function enter(page: Page, ...targets: (string | RegExp | Locator)[]) {
  for (const target of targets) {
    const isName = typeof target === 'string' || target instanceof RegExp;
    await tabTo(isName ? button(page, target) : target);
    await page.keyboard.press('Enter');
  }
}
