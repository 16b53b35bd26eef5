import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { listApplicants, listApplications } from './reading';
import { assignWorker, cancelHire, hire, reject, rejectRest } from './service';

export function serveApplications(router: ConsoleRouter): void {
  router.read(consoleApi.listApplications, listApplications);
  router.read(consoleApi.listApplicants, listApplicants);
  router.writeEach(consoleApi.hire, hire);
  router.writeEach(consoleApi.reject, reject);
  router.write(consoleApi.hireOne, (unit, { id }) => hire(unit, id).then(() => ({})));
  router.write(consoleApi.cancelHire, (unit, { id, reason }) =>
    cancelHire(unit, id, reason).then(() => ({})),
  );
  router.write(consoleApi.rejectRest, rejectRest);
  router.write(consoleApi.assignWorker, assignWorker);
}
