import type { Worker } from '@hitohi/core/entities/worker';
import type { FrontDoor } from '@hitohi/dev/standIns/frontDoor';
import type { Signal } from '@hitohi/dev/standIns/signal';
import { PHONE_PATH, type PhoneSettings, settingsFragment } from '@hitohi/dev-phone/protocol';
import { unbroken } from '@hitohi/mobile/components/unbroken';
import { without } from 'es-toolkit';
import type { Locator, Page } from 'playwright-core';
import { Screen } from './screen';

interface PhoneParts {
  network: FrontDoor;
  nextCode: () => Promise<string>;
}

/** The real app in a browser, with storage and a network of its own. */
export class Phone extends Screen {
  constructor(
    page: Page,
    private readonly parts: PhoneParts,
  ) {
    super(page);
  }

  /** Starts the app from cold. */
  async start(settings: Partial<PhoneSettings>): Promise<void> {
    await this.quit();
    await this.page.goto(this.parts.network.url + PHONE_PATH + settingsFragment(settings));
  }

  /** Closes the app and opens it again. Only its storage is kept. */
  async restart(changes: Partial<PhoneSettings> = {}): Promise<void> {
    await this.start({ ...(await this.page.evaluate(() => phoneRemote.settings())), ...changes });
  }

  /** Signs in as a person does, with the code that the server really sent. The phone is in English. */
  async signIn(identifier: string): Promise<void> {
    await this.labelled('E-mail address or phone number').fill(identifier);
    const [code] = await Promise.all([this.parts.nextCode(), this.button('Send code').click()]);
    await this.labelled('6-digit code').fill(code);
    await this.button('Sign in').click();
  }

  /** The app may join a time range or a number and its unit with characters that do not show. */
  override text(text: string | RegExp): Locator {
    const joined =
      typeof text === 'string' ? unbroken(text) : new RegExp(unbroken(text.source), text.flags);
    return super.text(joined).or(super.text(text));
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Changes the position, a permission or the text size, as the phone's owner would outside the app. */
  async configure(changes: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate((given) => phoneRemote.configure(given), changes);
  }

  /** A phone tells its apps when it loses or finds a network. It cannot tell that one is dead. */
  async setSignal(signal: Signal): Promise<void> {
    this.parts.network.setSignal(signal);
    if (signal === 'dead') return;
    await this.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
  }

  /** `pattern` is tried on text such as `POST /jobs/1/apply`. */
  loseNextReply(pattern: RegExp): void {
    this.parts.network.loseNextReply(pattern);
  }

  /** Every address that the app has asked the phone to open. */
  openedLinks(): Promise<readonly string[]> {
    return this.page.evaluate(() => phoneRemote.openedLinks());
  }

  readStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => Object.fromEntries<string>(Object.entries(localStorage)));
  }

  /** Closes the app, and writes to its storage. */
  async writeStorage(entries: Record<string, string>): Promise<void> {
    await this.quit();
    await this.page.evaluate((given) => void Object.assign(localStorage, given), entries);
  }

  /** Closes the app, and undoes whatever a test has done to the page, its storage or its network. */
  async wipe(): Promise<void> {
    const { page } = this;
    const context = page.context();
    await Promise.all(without(context.pages(), page).map((other) => other.close()));
    await this.quit();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.evaluate(() => localStorage.clear());
    this.parts.network.setSignal('online');
    this.parts.network.stopLosingReplies();
    this.errors.length = 0;
  }

  /** Leaves for a page of the same origin, from which the storage is still in reach. */
  private async quit(): Promise<void> {
    const emptyPage = `${this.parts.network.url}${PHONE_PATH}metadata.json`;
    if (this.page.url() !== emptyPage) await this.page.goto(emptyPage);
  }

  override async close(): Promise<void> {
    await super.close();
    this.parts.network.close();
  }
}

const record = (value: unknown): string => JSON.stringify({ version: 1, value });

/** What the app has stored once its worker has signed in. */
export function signedInStorage(
  { token, worker }: { token: string; worker: Worker },
  locationPrimerSeen: boolean,
): Record<string, string> {
  return {
    'stand-in.session-token': token,
    'hitohi/profile/worker': record(worker),
    'hitohi/phone/preferences': record({ locationPrimerSeen }),
  };
}
