import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import { getDayFigures, listBoard } from './reading';
import { createRoll } from './roll';
import { flagNoShow, replaceHire, undoNoShow } from './service';

export function serveToday(router: ConsoleRouter): void {
  const roll = createRoll();
  router.read(consoleApi.listBoard, (unit, filter) => listBoard(unit, filter, roll));
  router.read(consoleApi.getDayFigures, (unit, day) => getDayFigures(unit, day, roll));
  router.write(consoleApi.flagNoShow, (unit, { id }) => flagNoShow(unit, id).then(() => ({})));
  router.write(consoleApi.undoNoShow, (unit, { id }) => undoNoShow(unit, id).then(() => ({})));
  router.write(consoleApi.replaceHire, (unit, pair) => replaceHire(unit, pair).then(() => ({})));
}
