import type { Call } from '@hitohi/core/client/call';
import { workerApi } from '@hitohi/core/contract/worker';
import { JobAlert } from '@hitohi/core/entities/alert';
import { MAX_SEARCH_DATES } from '@hitohi/core/rules/search';
import { plusDays } from '@hitohi/core/time/dates';
import * as v from 'valibot';
import { type CachedQuery, cachedQuery } from '../queries';
import type { RecordStore } from '../storage';
import type { SearchChoices } from './searchChoices';

export function alertsQuery({
  cache,
  call,
}: {
  cache: RecordStore;
  call: Call;
}): CachedQuery<JobAlert[]> {
  const load = async (): Promise<JobAlert[]> => (await call(workerApi.listAlerts, {})).alerts;
  return cachedQuery(cache, 'alerts', v.array(JobAlert), load);
}

/** An alert has no dates, so its search takes as many as it can. */
export function choicesOfAlert(
  { place, radius, q, category, minWage }: JobAlert,
  today: string,
): Omit<SearchChoices, 'fix'> {
  return {
    around: place ? { kind: 'place', ...place } : { kind: 'home' },
    dates: { from: today, to: plusDays(today, MAX_SEARCH_DATES - 1) },
    radius,
    q,
    typed: q,
    category,
    minWage,
    fitsCalendar: false,
  };
}
