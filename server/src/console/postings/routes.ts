import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { listHires } from './hires';
import { getPosting, listPostings } from './reading';
import { copyPosting, createPosting, editPosting, previewEdit } from './service';
import { recordOutsideHires } from './slots';
import { changeStatus, previewCancellation } from './status';

export function servePostings(router: ConsoleRouter): void {
  router.read(consoleApi.listPostings, listPostings);
  router.read(consoleApi.getPosting, getPosting);
  router.read(consoleApi.listHires, listHires);
  router.read(consoleApi.previewEdit, previewEdit);
  router.read(consoleApi.previewCancellation, previewCancellation);
  router.write(consoleApi.createPosting, createPosting);
  router.write(consoleApi.editPosting, editPosting);
  router.write(consoleApi.copyPosting, copyPosting);
  router.write(consoleApi.recordOutsideHires, recordOutsideHires);
  router.write(consoleApi.closePosting, (unit, { id }) => changeStatus(unit, id, 'closed'));
  router.write(consoleApi.reopenPosting, (unit, { id }) => changeStatus(unit, id, 'open'));
  router.write(consoleApi.cancelPosting, (unit, { id, reason }) =>
    changeStatus(unit, id, 'cancelled', reason),
  );
}
