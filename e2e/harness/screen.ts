import { AxeBuilder } from '@axe-core/playwright';
import type { Language } from '@hitohi/core/enums';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Browser, Locator, Page } from 'playwright-core';
import type { SharedClock } from './clock';

/** Longer than the app's own ten seconds, so that a test can wait for Retry. */
export const PATIENCE_MS = 20_000;

export interface ScreenOptions {
  width?: number;
  height?: number;
  /** Pixels to a point. */
  scale?: number;
  language?: Language;
  colourScheme?: 'light' | 'dark';
  timeZone?: string;
  /** How wrong this device's clock is. Below zero, it is slow. */
  clockErrorMinutes?: number;
}

export const SCREEN_OPTIONS = [
  'width',
  'height',
  'scale',
  'language',
  'colourScheme',
  'timeZone',
  'clockErrorMinutes',
] as const satisfies (keyof ScreenOptions)[];

/** Without the characters that only say where a line may end. */
export function asSeen(text: string): string {
  return text.replaceAll('\u2060', '').replaceAll('\u00a0', ' ');
}

/** A page with storage and cookies of its own. */
export async function openPage(
  browser: Browser,
  clock: SharedClock,
  { width = 1280, height = 800, clockErrorMinutes = 0, ...options }: ScreenOptions,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: options.scale,
    locale: options.language === 'ja' ? 'ja-JP' : 'en-GB',
    colorScheme: options.colourScheme,
    timezoneId: options.timeZone ?? 'Asia/Tokyo',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();

  let lastScript: { dispose: () => Promise<void> } | undefined;
  async function followClock(): Promise<void> {
    const script = clock.pageScript(clockErrorMinutes * millisecondsInMinute);
    const outdated = lastScript;
    lastScript = await context.addInitScript(script);
    await outdated?.dispose();
    await Promise.all(context.pages().map((open) => open.evaluate(script)));
  }
  await followClock();
  clock.followers.add(followClock);
  context.once('close', () => clock.followers.delete(followClock));
  return page;
}

/** What a phone and a coordinator's browser have in common. */
export class Screen {
  /** Uncaught errors. A test that leaves any here fails. */
  readonly errors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.inFront(this.page.getByText(text, { exact: true }));
  }

  labelled(label: string | RegExp): Locator {
    return this.inFront(this.page.getByLabel(label, { exact: true }));
  }

  async screenshot(path: string): Promise<void> {
    await this.page.screenshot({ path, animations: 'disabled' });
  }

  /** What axe finds serious or critical, one line for each element. */
  async accessibilityProblems(): Promise<string[]> {
    // The other mode opens a page for each check, to reach frames of other origins. There are none.
    const axe = new AxeBuilder({ page: this.page }).setLegacyMode();
    const { violations } = await axe.options({ resultTypes: ['violations'] }).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
  }

  close(): Promise<void> {
    return this.page.context().close();
  }

  /** Screens that others cover stay in the document. */
  private inFront(locator: Locator): Locator {
    const uncovered = this.page.locator(':not([aria-hidden="true"] *)');
    return locator.and(uncovered).filter({ visible: true });
  }
}
