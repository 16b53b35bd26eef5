/** What workers, coordinators and an agency's own tool do. Each move gives the receipts that it earned. */
import { randomUUID } from 'node:crypto';
import type { Call } from '@hitohi/core/client/call';
import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import type { Application } from '@hitohi/core/entities/application';
import type { ApplicationStatus } from '@hitohi/core/enums';
import { type Hours, shiftSpan } from '@hitohi/core/rules/shift';
import { plusDays } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { jobFields } from '../../db/__fixtures__/rows';
import type { Database } from '../../db/connection';
import { applications } from '../../db/schema/applications';
import { jobPostings } from '../../db/schema/jobPostings';
import type { Receipt } from './books';
import type { Dice } from './dice';

export interface Turn {
  dice: Dice;
  now: Date;
  db: Database;
  desk: Call;
  workerId: string;
  phone: Call;
  /** The postings that everyone contends for. Publishing replaces the oldest. */
  jobIds: string[];
}

export type Move = (turn: Turn) => Promise<Receipt[]>;

export const CONTENDED_POSTINGS = 6;
const SLOTS = 2;
const STEPS = ['arrived', 'break_start', 'break_end'] as const;

const anyJob = ({ dice, jobIds }: Turn): string => dice.pick(jobIds) ?? '';
const audited = (id: string, action: string): Receipt => ['audit_log', { subject_id: id, action }];

/** Always two hours, so that no edit lowers what a reported shift has earned. */
function anyHours({ dice }: Turn): Hours {
  const hour = 10 + dice.roll(10);
  return { startTime: `${hour}:00`, endTime: `${hour + 2}:00` };
}

/** A move on one of the worker's applications, which may have another status by the time it lands. */
function onOwn(
  status: ApplicationStatus,
  move: (turn: Turn, application: Application) => Promise<Receipt[]>,
): Move {
  return async (turn) => {
    const own = await turn.phone(workerApi.listApplications, {});
    const chosen = turn.dice.pick(own.applications.filter((one) => one.status === status));
    return chosen ? move(turn, chosen) : [];
  };
}

/** Tomorrow's postings take applications, and yesterday's take assignments and reports. */
export const publish: Move = async (turn) => {
  const workDate = plusDays(japanDate(turn.now), turn.dice.roll(3) === 0 ? -1 : 1);
  const title = `Stand ${randomUUID()}`;
  const job = jobFields({ title, workDate, ...anyHours(turn), breakMinutes: 0, slotsTotal: SLOTS });
  const { id } = await turn.desk(consoleApi.createPosting, job);
  turn.jobIds.push(id);
  if (turn.jobIds.length > CONTENDED_POSTINGS) turn.jobIds.shift();
  return [['job_postings', { title }]];
};

const apply: Move = async (turn) => {
  const [id, message] = [anyJob(turn), randomUUID()];
  const { application } = await turn.phone(workerApi.applyToJob, { id, message, confirmed: true });
  // Applying again answers with the application that is already there.
  return application.message === message ? [['applications', { message }]] : [];
};

const withdraw = onOwn('pending', async ({ phone }, { id }) => {
  await phone(workerApi.withdrawApplication, { id });
  return [['applications', { id, status: 'withdrawn' }, 'repeatable']];
});

const hire = onOwn('pending', async ({ desk }, { id }) => {
  await desk(consoleApi.hireOne, { id });
  return [audited(id, 'hired')];
});

/** As a careful tool would: under the posting's lock, and only into a free slot. */
const hireBySql = onOwn('pending', ({ db }, { id, jobId }) =>
  db.transaction(async (open) => {
    const { status } = applications;
    const [job] = await open
      .select()
      .from(jobPostings)
      .where(eq(jobPostings.id, jobId))
      .for('update');
    const hires = await open.$count(
      applications,
      and(eq(applications.jobId, jobId), eq(status, 'hired')),
    );
    if (job?.status === 'open' && hires < SLOTS) {
      const isWaiting = and(eq(applications.id, id), eq(status, 'pending'));
      await open.update(applications).set({ status: 'hired' }).where(isWaiting);
    }
    return [];
  }),
);

const reject = onOwn('pending', async ({ desk }, { id }) => {
  const { outcomes } = await desk(consoleApi.reject, { ids: [id] });
  return outcomes[0]?.refusal ? [] : [['applications', { id, status: 'rejected' }]];
});

const assign: Move = async (turn) => {
  const id = anyJob(turn);
  await turn.desk(consoleApi.assignWorker, { id, workerId: turn.workerId });
  return [['audit_log', { parent_id: id, action: 'assigned' }]];
};

const cancelHire = onOwn('hired', async ({ desk }, { id }) => {
  await desk(consoleApi.cancelHire, { id, reason: 'The client needs fewer people' });
  return [['applications', { id, status: 'cancelled_by_agency' }]];
});

const edit: Move = async (turn) => {
  const { id, version } = (await turn.desk(consoleApi.getPosting, { id: anyJob(turn) })).posting;
  const meetingPoint = `Gate ${randomUUID()}`;
  await turn.desk(consoleApi.editPosting, { id, version, meetingPoint, ...anyHours(turn) });
  return [audited(id, 'edited')];
};

const editBySql: Move = async (turn) => {
  const changes = { meetingPoint: `Gate ${randomUUID()}`, hourlyWage: 1300 + turn.dice.roll(400) };
  await turn.db
    .update(jobPostings)
    .set(changes)
    .where(eq(jobPostings.id, anyJob(turn)));
  return [];
};

const cancelPosting: Move = async (turn) => {
  const id = anyJob(turn);
  await turn.desk(consoleApi.cancelPosting, { id, reason: 'Typhoon' });
  return [['job_postings', { id, status: 'cancelled' }]];
};

const tap = onOwn('hired', async ({ phone }, { id, job, steps }) => {
  const step = STEPS[steps.length];
  if (!step) return [];
  const at = addMinutes(shiftSpan(job).start, steps.length);
  const { application } = await phone(workerApi.recordStep, { id, step, at: at.toISOString() });
  // A second arrival answers with the first.
  const isKept = step !== 'arrived' || application.arrivedAt === at.toISOString();
  return isKept ? [['report_steps', { application_id: id, step, at }, 'repeatable']] : [];
});

const report = onOwn('hired', async ({ phone }, { id, job }) => {
  const [{ start, end }, comment] = [shiftSpan(job), randomUUID()];
  const times = { actualStart: start.toISOString(), actualEnd: end.toISOString(), breakMinutes: 0 };
  await phone(workerApi.submitReport, { id, ...times, comment, confirmed: true });
  return [['report_versions', { comment }]];
});

const requestPay: Move = async ({ phone, dice, workerId }) => {
  const { limit } = await phone(workerApi.getWeeklyPay, {});
  await phone(workerApi.requestPay, { amount: Math.max(1000, limit + 1 - dice.roll(3)) });
  return [['pay_requests', { worker_id: workerId }]];
};

const decidePay: Move = async ({ phone, desk, dice, workerId }) => {
  const [request] = (await phone(workerApi.getWeeklyPay, {})).requests;
  const decision = dice.pick([consoleApi.approvePay, consoleApi.markPaid, consoleApi.refusePay]);
  if (!request || !decision) return [];
  const { outcomes } = await desk(decision, { ids: [request.id], reason: 'No bank account' });
  return outcomes[0]?.refusal ? [] : [['notices', { worker_id: workerId, type: 'pay_update' }]];
};

const times = (count: number, moves: Move[]): Move[] => range(count).flatMap(() => moves);

/** The more often a move is listed, the more often it is made. */
export const MOVES = [
  ...times(12, [apply]),
  ...times(4, [hire, assign, edit, tap, report, requestPay]),
  ...times(2, [publish, withdraw, hireBySql, reject, cancelHire, decidePay]),
  ...times(1, [editBySql, cancelPosting]),
];
