import { consoleApi } from '@hitohi/core/contract/console';
import { found } from '../../refusal';
import type { ConsoleRouter } from '../router';
import { previewRepinning, repinPostings } from './repinning';
import { findSite, pageOfSites } from './repository';
import { addSite, editSite, removeSite } from './service';

export function serveSites(router: ConsoleRouter): void {
  router.read(consoleApi.listSites, ({ db }, filter) => pageOfSites(db, filter));
  router.read(consoleApi.getSite, ({ db }, { id }) => findSite(db, id).then(found));
  router.read(consoleApi.previewRepinning, previewRepinning);
  router.write(consoleApi.repinPostings, repinPostings);
  router.write(consoleApi.addSite, addSite);
  router.write(consoleApi.editSite, editSite);
  router.write(consoleApi.removeSite, removeSite);
}
