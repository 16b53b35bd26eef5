import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { decidePay, listPayRequests } from './service';

export function servePay(router: ConsoleRouter): void {
  router.read(consoleApi.listPayRequests, listPayRequests);
  router.writeEach(consoleApi.approvePay, (unit, id) => decidePay(unit, id, 'approved'));
  router.writeEach(consoleApi.markPaid, (unit, id) => decidePay(unit, id, 'paid'));
  router.writeEach(consoleApi.refusePay, (unit, id, { reason }) =>
    decidePay(unit, id, 'refused', reason),
  );
}
