import type { Call } from '@hitohi/core/client/call';
import type { LiveConnection } from '@hitohi/core/client/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { Application } from '@hitohi/core/entities/application';
import { isLive } from '@hitohi/core/rules/apply';
import { bySoonest } from '@hitohi/core/rules/search';
import { monthOf, plusMonths } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import type { QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import { type CachedQuery, cachedQuery, patchQueries } from '../queries';
import type { RecordStore } from '../storage';

const WithApplication = v.object({ application: Application });

/** Named after its worker, so that a late reply never lands in the next worker's list. */
const listName = (workerId: string): string => `applications-${workerId}`;

/** The phone keeps the jobs from this date on. Earlier months are loaded when they are opened. */
export function firstKeptDate(now: Date): string {
  return plusMonths(monthOf(japanDate(now)).from, -2);
}

export function applicationsQuery(
  { worker, cache, call }: { worker: { id: string }; cache: RecordStore; call: Call },
  now: () => Date,
): CachedQuery<Application[]> {
  const load = async (): Promise<Application[]> =>
    (await call(workerApi.listApplications, { from: firstKeptDate(now()) })).applications;
  return cachedQuery(cache, listName(worker.id), v.array(Application), load, stillToDo);
}

function stillToDo(applications: Application[]): Application[] {
  return applications.filter((held) => isLive(held) && held.reportState !== 'completed');
}

/** One application for each job, in the order of the shifts. Applying again hides a withdrawal. */
export function latestPerJob(applications: readonly Application[]): Application[] {
  const rank = ({ status, createdAt }: Application): string =>
    `${Number(status !== 'withdrawn')}${createdAt}`;
  const latest = new Map<string, Application>();
  for (const application of applications) {
    const held = latest.get(application.jobId);
    if (!held || rank(application) >= rank(held)) latest.set(application.jobId, application);
  }
  return [...latest.values()].sort((first, second) => bySoonest(first.job, second.job));
}

export function keepApplication(queries: QueryClient, application: Application): void {
  patchQueries<Application[]>(queries, [listName(application.workerId)], (held) =>
    held.some(({ id }) => id === application.id)
      ? held.map((other) => (other.id === application.id ? application : other))
      : [...held, application],
  );
}

/**
 * Makes the application in a write's reply show on every screen. The reply to a retry may be out of
 * date, and so may one that the socket has overtaken, so then the server is asked again.
 */
export function keepingApplications(call: Call, queries: QueryClient, live: LiveConnection): Call {
  return async (route, input, options) => {
    if (route.method === 'GET') return call(route, input, options);

    const heard = new Set<string>();
    const stopListening = live.listen((event) => {
      if (event.type === 'application') heard.add(event.application.id);
    });
    const reply = await call(route, input, options).finally(stopListening);
    if (!v.is(WithApplication, reply)) return reply;

    const { application } = reply;
    const keep = (): void => keepApplication(queries, application);
    if (options?.isRetry || heard.has(application.id)) {
      const queryKey = [listName(application.workerId)];
      await queries.refetchQueries({ queryKey }, { throwOnError: true }).catch(keep);
    } else {
      keep();
    }
    return reply;
  };
}
