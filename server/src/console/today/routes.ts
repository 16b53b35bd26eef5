import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { getDayFigures, listBoard } from './reading';
import { createRoster } from './roster';
import { flagNoShow, replaceHire, undoNoShow } from './service';

export function serveToday(router: ConsoleRouter): void {
  const roster = createRoster();
  router.read(consoleApi.listBoard, (unit, filter) => listBoard(unit, filter, roster));
  router.read(consoleApi.getDayFigures, (unit, day) => getDayFigures(unit, day, roster));
  router.write(consoleApi.flagNoShow, (unit, { id }) => flagNoShow(unit, id).then(() => ({})));
  router.write(consoleApi.undoNoShow, (unit, { id }) => undoNoShow(unit, id).then(() => ({})));
  router.write(consoleApi.replaceHire, (unit, pair) => replaceHire(unit, pair).then(() => ({})));
}
