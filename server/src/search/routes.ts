import { workerApi } from '@hitohi/core/contract/worker';
import { defaultDates, objectToDates } from '@hitohi/core/rules/search';
import { japanDate } from '@hitohi/core/time/japan';
import { UNAVAILABLE } from '../http/failures';
import type { WorkerRouter } from '../http/workerRouter';
import { Refusal, refuseInput } from '../refusal';
import type { Clock } from '../store/store';
import type { JobIndex } from './jobIndex';
import { encodeFindings } from './listing';

interface SearchParts {
  index: JobIndex;
  clock: Clock;
  /** False while the index may be out of date. */
  isHealthy: () => boolean;
}

export function serveSearch(router: WorkerRouter, { index, clock, isHealthy }: SearchParts): void {
  router.serve(workerApi.searchJobs, ({ input, reply }) => {
    const now = clock();
    const { from = japanDate(now), to = defaultDates(from).to, ...rest } = input;
    // With the spread first, V8 gives each search a shape of its own, and all that reads it slows.
    const search = { from, to, ...rest };
    refuseInput(objectToDates(search));
    if (!isHealthy()) throw new Refusal(503, UNAVAILABLE);

    reply.type('application/json; charset=utf-8');
    return encodeFindings(index.search(search, now));
  });
}
