import { consoleApi } from '@hitohi/core/contract/console';
import { japanDate, japanInstant } from '@hitohi/core/time/japan';
import type { ConsoleRouter } from '../router';
import { countWaiting } from './repository';

export function serveOverview(router: ConsoleRouter): void {
  router.read(consoleApi.countWaiting, ({ db, now }) =>
    countWaiting(db, japanInstant(japanDate(now))),
  );
}
