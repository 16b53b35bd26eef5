import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { createDirectory } from './directory';
import { getWorker, listWorkerJobs, listWorkers } from './reading';
import {
  editWorker,
  liftSignInPause,
  registerWorker,
  reinstateWorker,
  signOutWorker,
  suspendWorker,
} from './service';

export function serveWorkers(router: ConsoleRouter, hasSms: boolean): void {
  const directory = createDirectory();
  router.read(consoleApi.listWorkers, (unit, filter) =>
    listWorkers(unit, filter, directory, hasSms),
  );
  router.read(consoleApi.getWorker, (unit, { id }) => getWorker(unit, id, hasSms));
  router.read(consoleApi.listWorkerJobs, listWorkerJobs);
  router.write(consoleApi.registerWorker, registerWorker);
  router.write(consoleApi.editWorker, editWorker);
  router.write(consoleApi.suspendWorker, suspendWorker);
  router.write(consoleApi.reinstateWorker, reinstateWorker);
  router.write(consoleApi.liftSignInPause, liftSignInPause);
  router.write(consoleApi.signOutWorker, signOutWorker);
}
