import { isWithin } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import type { ApplicationRecord } from '@hitohi/server/applications/record';
import type { ApplicationFilter } from '@hitohi/server/applications/repository';
import { ifSound } from '@hitohi/server/jobs/soundness';
import { found } from '@hitohi/server/refusal';
import type { Repositories } from '@hitohi/server/store/store';
import { sortBy } from 'es-toolkit';
import { accountRepositories } from './accountRepositories';
import { byId } from './byId';
import type { Row, Tables } from './tables';

/** A condition that is left out holds for every row. */
function isOrAny<Value>(wanted: Value | undefined, value: Value): boolean {
  return wanted === undefined || wanted === value;
}

function newestFirst<Name extends 'notices' | 'payRequests' | 'alerts'>(
  tables: Tables,
  name: Name,
  workerId: string,
): Row<Name>[] {
  const own = tables.all(name).filter((row) => row.workerId === workerId);
  return sortBy(own, ['createdAt', 'id']).reverse();
}

export function listApplications(tables: Tables, filter: ApplicationFilter): ApplicationRecord[] {
  const { ids, workerIds, from = '0000', to = '9999', reportedSince = '' } = filter;
  const records = tables
    .all('applications')
    .filter((row) => isOrAny(filter.workerId, row.workerId) && isOrAny(filter.jobId, row.jobId))
    .filter((row) => (ids?.includes(row.id) ?? true) && (workerIds?.includes(row.workerId) ?? true))
    .map((row) => {
      const isOwn = (part: { applicationId: string }): boolean => part.applicationId === row.id;
      return {
        ...row,
        job: found(tables.find('jobs', row.jobId)),
        steps: sortBy(tables.all('steps').filter(isOwn), ['at', 'id']),
        report: tables.all('reports').find(isOwn) ?? null,
      };
    })
    .filter(({ job }) => ifSound(job) && isWithin(job.workDate, { from, to }))
    .filter(({ report }) => (report?.submittedAt ?? '') >= reportedSince);
  return sortBy(records, [({ job }) => job.workDate + job.startTime, 'createdAt', 'id']);
}

export function memoryRepositories(tables: Tables): Repositories {
  const unread = (workerId: string): Row<'notices'>[] =>
    newestFirst(tables, 'notices', workerId).filter(({ readAt }) => readAt === null);

  return {
    ...accountRepositories(tables),
    jobs: byId(tables, 'jobs'),
    applications: {
      ...byId(tables, 'applications'),
      findRow: byId(tables, 'applications').find,
      list: (filter) => Promise.resolve(listApplications(tables, filter)),
      listApplicants: (jobIds) =>
        Promise.resolve(tables.all('applications').filter(({ jobId }) => jobIds.includes(jobId))),
      lock: () => Promise.resolve(),
    },
    reports: {
      ...byId(tables, 'reports'),
      insertStep: byId(tables, 'steps').insert,
      insertVersion: byId(tables, 'reportVersions').insert,
    },
    pay: {
      ...byId(tables, 'payRequests'),
      list: (workerId, limit, dates) =>
        Promise.resolve(
          newestFirst(tables, 'payRequests', workerId)
            .filter(
              ({ paidAt, createdAt }) => !dates || isWithin(japanDate(paidAt ?? createdAt), dates),
            )
            .slice(0, limit),
        ),
    },
    notices: {
      ...byId(tables, 'notices'),
      list(workerId, limit, before) {
        const own = newestFirst(tables, 'notices', workerId);
        const first = own.findIndex(({ id }) => id === before?.id) + 1;
        return Promise.resolve(own.slice(first, first + limit));
      },
      countUnread: (workerId) => Promise.resolve(unread(workerId).length),
      insert: (rows) => Promise.resolve(tables.insert('notices', ...rows)),
      markRead: (workerId, readAt, only) =>
        Promise.resolve(
          unread(workerId)
            .filter(({ id, jobId }) => isOrAny(only.id, id) && isOrAny(only.jobId, jobId))
            .forEach(({ id }) => tables.update('notices', id, { readAt })),
        ),
    },
    alerts: {
      ...byId(tables, 'alerts'),
      list: (workerId) => Promise.resolve(newestFirst(tables, 'alerts', workerId).reverse()),
    },
    idempotency: {
      claim(row) {
        const earlier = tables.find('idempotencyKeys', row.id);
        if (!earlier) tables.insert('idempotencyKeys', row);
        return Promise.resolve(earlier);
      },
      keepAnswer: (id, answer) => byId(tables, 'idempotencyKeys').update(id, { answer }),
    },
  };
}
