import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { getSettings, updateSettings } from './service';

export function serveSettings(router: ConsoleRouter): void {
  router.read(consoleApi.getSettings, getSettings);
  router.write(consoleApi.updateSettings, updateSettings);
}
