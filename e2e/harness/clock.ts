import { japanInstant } from '@hitohi/core/time/japan';

/** A Friday. Every test begins on it at 08:00 in Japan, whatever the real time is. */
export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';
export const YESTERDAY = '2027-01-07';
export const START_TIME = '08:00';

type Follower = () => Promise<unknown>;

/** The time of the server and of every page. It runs at the real pace, and can be moved. */
export class SharedClock {
  readonly followers = new Set<Follower>();
  private offsetMs = japanInstant(TODAY, START_TIME).getTime() - Date.now();

  readonly now = (): Date => new Date(Date.now() + this.offsetMs);

  /** Moves to a time of day in Japan. Timers are left alone, so nothing times out by the jump. */
  async moveTo(time: string, date = TODAY): Promise<void> {
    this.offsetMs = japanInstant(date, time).getTime() - Date.now();
    await Promise.all([...this.followers].map((follow) => follow()));
  }

  /**
   * Puts a page on this time. Playwright's own clock would do, but its `Date` cannot be extended,
   * which date-fns needs for dates in UTC.
   */
  pageScript(errorMs: number): string {
    return `{
      const RealDate = (globalThis.RealDate ??= Date);
      const now = () => RealDate.now() + ${this.offsetMs + errorMs};
      globalThis.Date = new Proxy(RealDate, {
        construct: (_, given, kind) => Reflect.construct(RealDate, given.length ? given : [now()], kind),
        get: (_, name) => (name === 'now' ? now : RealDate[name]),
      });
      undefined;
    }`;
  }
}
