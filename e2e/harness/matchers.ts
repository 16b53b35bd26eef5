/** Playwright's waiting assertions, which `playwright-core` leaves out, as Vitest matchers. */
import { delay } from 'es-toolkit';
import type { Locator } from 'playwright-core';
import { asSeen, PATIENCE_MS } from './screen';

type Wanted = string | RegExp;
type Matcher<Expected> = (
  this: { isNot?: boolean },
  locator: Locator,
  expected: Expected,
) => Promise<{ pass: boolean; message: () => string }>;

function eventually<Seen, Expected = undefined>(
  read: (locator: Locator) => Promise<Seen>,
  holds: (seen: Seen, expected: Expected) => boolean,
  wish: string,
): Matcher<Expected> {
  return async function (locator, expected) {
    const patience = AbortSignal.timeout(PATIENCE_MS);
    let seen = await read(locator);
    while (holds(seen, expected) === Boolean(this.isNot) && !patience.aborted) {
      await delay(50);
      seen = await read(locator);
    }
    const wanted = `${this.isNot ? 'not ' : ''}to ${wish} ${String(expected ?? '')}`.trim();
    return {
      pass: holds(seen, expected),
      message: () => `Expected ${locator.toString()} ${wanted}, but saw ${JSON.stringify(seen)}`,
    };
  };
}

const countVisible = (locator: Locator): Promise<number> =>
  locator.filter({ visible: true }).count();

export const locatorMatchers = {
  toBeVisible: eventually(countVisible, (count) => count > 0, 'be visible'),
  toBeHidden: eventually(countVisible, (count) => count === 0, 'be hidden'),
  toBeEnabled: eventually((locator) => locator.isEnabled(), Boolean, 'be enabled'),
  toBeDisabled: eventually((locator) => locator.isDisabled(), Boolean, 'be disabled'),
  toBeChecked: eventually((locator) => locator.isChecked(), Boolean, 'be checked'),
  toHaveCount: eventually<number, number>((locator) => locator.count(), Object.is, 'number'),
  toHaveValue: eventually<string, string>((locator) => locator.inputValue(), Object.is, 'hold'),
  toContainText: eventually(
    async (locator) => asSeen(await locator.innerText()),
    (text, wanted: Wanted) =>
      typeof wanted === 'string' ? text.includes(wanted) : wanted.test(text),
    'contain',
  ),
};
