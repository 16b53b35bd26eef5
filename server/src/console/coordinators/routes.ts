import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { addCoordinator, listCoordinators, removeCoordinator } from './service';

export function serveCoordinators(router: ConsoleRouter): void {
  router.read(consoleApi.listCoordinators, listCoordinators);
  router.write(consoleApi.addCoordinator, addCoordinator);
  router.write(consoleApi.removeCoordinator, removeCoordinator);
}
