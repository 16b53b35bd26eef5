import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { listAuditLog } from './service';

export function serveAuditLog(router: ConsoleRouter): void {
  router.read(consoleApi.listAuditLog, listAuditLog);
}
