import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { getTimesheet, listTimesheets } from './reading';
import { approveReport, enterTimes } from './service';

export function serveReports(router: ConsoleRouter): void {
  router.read(consoleApi.listTimesheets, listTimesheets);
  router.read(consoleApi.getTimesheet, getTimesheet);
  router.writeEach(consoleApi.approveReports, approveReport);
  router.write(consoleApi.enterTimes, enterTimes);
}
