import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { pageOfServing } from './repository';
import { addCoordinator, removeCoordinator } from './service';

export function serveCoordinators(router: ConsoleRouter): void {
  router.read(consoleApi.listCoordinators, ({ db }, { after }) => pageOfServing(db, after));
  router.write(consoleApi.addCoordinator, addCoordinator);
  router.write(consoleApi.removeCoordinator, removeCoordinator);
}
