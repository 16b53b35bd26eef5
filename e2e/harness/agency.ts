import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { LOOPBACK, openFrontDoor } from '@hitohi/dev/standIns/frontDoor';
import type { PhoneSettings } from '@hitohi/dev-phone/protocol';
import { openSession } from '@hitohi/server/auth/service';
import { SESSION_COOKIE } from '@hitohi/server/console/access/routes';
import { startSession } from '@hitohi/server/console/access/service';
import { codeIn } from '@hitohi/server/delivery/__fixtures__/inbox';
import { found } from '@hitohi/server/refusal';
import { toWorker } from '@hitohi/server/workers/view';
import { compact, uniq } from 'es-toolkit';
import type { Browser } from 'playwright-core';
import { type Backend, startBackend } from './backend';
import { launchBrowser } from './browser';
import { buildConsole, buildPhoneApp } from './builds';
import { SharedClock, START_TIME } from './clock';
import { Phone, signedInStorage } from './phone';
import { Records } from './records';
import { openPage, Screen, SCREEN_OPTIONS, type ScreenOptions } from './screen';

interface PhoneOptions extends ScreenOptions, Partial<PhoneSettings> {
  /** Signed in already, and past the primer and prompts unless `prompted` is false. */
  worker?: { id: string };
  /** What the phone's storage holds before the app starts. */
  storage?: Record<string, string>;
}

interface ConsoleOptions extends ScreenOptions {
  /** Who is signed in: a new administrator if left out, and nobody if null. */
  coordinator?: { email: string } | null;
  /** After `/console`. */
  path?: string;
}

/** One whole installation: the server, its database, and the phones and consoles that use it. */
export class Agency extends Records {
  readonly screens: Screen[] = [];
  /** Wiped and kept between tests: the app starts twice as fast where it has been compiled. */
  private usualPhone: Phone | null = null;

  private constructor(
    readonly server: Backend,
    private readonly browser: Browser,
    clock: SharedClock,
  ) {
    super(server.database.db, clock);
  }

  /** `environment` overrides the server's settings. An empty value unsets one. */
  static async start(environment: Record<string, string> = {}): Promise<Agency> {
    const clock = new SharedClock();
    const browser = await launchBrowser();
    return new Agency(await startBackend(clock.now, environment), browser, clock);
  }

  /** The next sign-in code that the server sends, by mail or by text. */
  async nextCode(): Promise<string> {
    const { mailbox, gateway } = this.server.carriers;
    const hasCode = ({ text }: { text: string }): boolean => /\b\d{6}\b/.test(text);
    return codeIn(await Promise.race([mailbox.next(hasCode), gateway.next(hasCode)]));
  }

  async openPhone({ worker, storage, ...options }: PhoneOptions = {}): Promise<Phone> {
    await Promise.all([buildPhoneApp(), this.settled()]);
    const phone = await this.takePhone(options);
    this.screens.push(phone);

    const { prompted = worker !== undefined } = options;
    if (worker) {
      const session = await this.server.store.write(async (unit) => {
        const row = found(await unit.workers.find(worker.id));
        return { token: await openSession(unit, row), worker: toWorker(row) };
      });
      await phone.writeStorage(signedInStorage(session, prompted));
    }
    if (storage) await phone.writeStorage(storage);
    await phone.start({ ...options, prompted });
    return phone;
  }

  async openAddress(url: string, options: ScreenOptions = {}): Promise<Screen> {
    const screen = new Screen(await openPage(this.browser, this.clock, options));
    this.screens.push(screen);
    await screen.page.goto(url);
    return screen;
  }

  async openConsole({ coordinator, path = '/', ...options }: ConsoleOptions = {}): Promise<Screen> {
    await Promise.all([buildConsole(), this.settled()]);
    const screen = await this.openAddress('about:blank', options);
    if (coordinator !== null) {
      const { email } = coordinator ?? (await this.addCoordinator());
      const { token } = await this.server.store.write((unit) => startSession(unit, email));
      const cookie = { name: SESSION_COOKIE, value: token, domain: LOOPBACK, path: CONSOLE_PATH };
      await screen.page.context().addCookies([{ ...cookie, httpOnly: true }]);
    }
    await screen.page.goto(this.server.url + CONSOLE_PATH + path);
    return screen;
  }

  /** Back to no pages, no rows, no messages and the starting time. */
  async reset(): Promise<void> {
    const { usualPhone } = this;
    await Promise.all(
      this.screens
        .splice(0)
        .map((screen) => (screen === usualPhone ? usualPhone.wipe() : screen.close())),
    );
    const { mailbox, gateway, relay } = this.server.carriers;
    for (const inbox of [mailbox, gateway, relay]) inbox.setCondition('working');
    await this.deleteEveryRow();
    await this.clock.moveTo(START_TIME);
    for (const list of [mailbox.received, gateway.received, relay.received, this.server.logs]) {
      list.length = 0;
    }
  }

  async close(): Promise<void> {
    const screens = compact(uniq([...this.screens, this.usualPhone]));
    await Promise.all(screens.map((screen) => screen.close()));
    await Promise.all([this.browser.close(), this.server.close()]);
  }

  private async takePhone(options: ScreenOptions): Promise<Phone> {
    const isUsual = SCREEN_OPTIONS.every((name) => options[name] === undefined);
    const isTaken = this.screens.some((screen) => screen === this.usualPhone);
    if (!isUsual || isTaken) return this.newPhone(options);
    return (this.usualPhone ??= await this.newPhone({}));
  }

  private async newPhone(options: ScreenOptions): Promise<Phone> {
    const { url, siteUrl } = this.server;
    const network = await openFrontDoor({ host: LOOPBACK, port: 0 }, (request) =>
      /^\/(phone|dev)\//.test(request.url ?? '')
        ? { target: siteUrl }
        : { target: url, needsSignal: true },
    );
    const page = await openPage(this.browser, this.clock, { width: 390, height: 844, ...options });
    return new Phone(page, { network, nextCode: () => this.nextCode() });
  }
}
