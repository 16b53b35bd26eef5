import type { AlertRepository } from '../alerts/repository';
import type { ApplicationRepository } from '../applications/repository';
import type { ChallengeRepository, SessionRepository } from '../auth/repository';
import type { CalendarFeedRepository } from '../calendar/repository';
import type { IdempotencyRepository } from '../idempotency/repository';
import type { JobRepository } from '../jobs/repository';
import type { NoticeRepository } from '../notices/repository';
import type { PayRepository } from '../pay/repository';
import type { ReportRepository } from '../reports/repository';
import type { WorkerRepository } from '../workers/repository';

export type Clock = () => Date;

/**
 * Locks are always taken in one order, which is what keeps transactions from deadlocking:
 * posting → its applications → workers → pay requests.
 */
export interface Repositories {
  jobs: JobRepository;
  applications: ApplicationRepository;
  reports: ReportRepository;
  workers: WorkerRepository;
  pay: PayRepository;
  notices: NoticeRepository;
  alerts: AlertRepository;
  idempotency: IdempotencyRepository;
  challenges: ChallengeRepository;
  sessions: SessionRepository;
  calendarFeeds: CalendarFeedRepository;
}

/** One unit of work: all that a service is handed. The time stands still while it runs. */
export interface Unit extends Repositories {
  now: Date;
  /** Ids sort in the order in which they were made. */
  newId: () => string;
}

export interface Store<Given extends Unit = Unit> {
  read: () => Given;
  /** Runs `work` as one transaction. It may be run again, so it must touch nothing but the unit. */
  write: <Result>(work: (unit: Given) => Promise<Result>) => Promise<Result>;
}
