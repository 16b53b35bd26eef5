/** An input that each route accepts, with rows made for it alone. A route that is not listed takes `{}`. */
import { randomUUID } from 'node:crypto';
import { at } from '@hitohi/core/__fixtures__/examples';
import type { Call } from '@hitohi/core/client/call';
import { type ConsoleApi, consoleApi } from '@hitohi/core/contract/console';
import type { RawInput, Route } from '@hitohi/core/contract/route';
import { type WorkerApi, workerApi } from '@hitohi/core/contract/worker';
import type { ApplicationStatus, PayStatus } from '@hitohi/core/enums';
import type { SignedIn, TestServer } from '../../__fixtures__/testServer';
import { signInCoordinator } from '../../console/__fixtures__/coordinator';
import {
  insertApplication,
  insertJob,
  insertWorker,
  jobFields,
  type NewJob,
  TOKYO_STATION,
} from '../../db/__fixtures__/rows';
import { notices } from '../../db/schema/notices';
import { payRequests } from '../../db/schema/payRequests';
import { codeIn } from '../../delivery/__fixtures__/inbox';
import { settleApplication } from '../../settlement/service';

export interface Stage extends SignedIn {
  server: TestServer;
  desk: Call;
}

type ValidCalls<Api extends Record<string, Route>> = {
  [Name in keyof Api]?: (stage: Stage) => RawInput<Api[Name]> | Promise<RawInput<Api[Name]>>;
};
type Make<More = unknown> = (stage: Stage) => Promise<{ id: string } & More>;

const TOMORROW = { workDate: '2027-01-09' };
/** The clock stands at 08:00. */
const RUNNING = { workDate: '2027-01-08', startTime: '05:00', endTime: '09:00' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const ALL_TIME = { from: '1900-01-01', to: '2999-12-31' };
const [START, NOW] = [at('05:00').toISOString(), at('08:00').toISOString()];
const WORKED = { actualStart: START, actualEnd: NOW, breakMinutes: 0, confirmed: true };
const REASON = { reason: 'Typhoon' };

const newAddress = (): string => `${randomUUID()}@example.com`;
const newSite = (): RawInput<ConsoleApi['addSite']> => ({
  siteName: randomUUID(),
  position: '35.68, 139.76',
});

function plus<Made, More>(make: Make<Made>, more: More): Make<Made & More> {
  return async (stage) => ({ ...(await make(stage)), ...more });
}

function inBulk(make: Make): (stage: Stage) => Promise<{ ids: string[]; reason: string }> {
  return async (stage) => ({ ids: [(await make(stage)).id], ...REASON });
}

const worker: Make = (stage) => Promise.resolve({ id: stage.worker.id });

function job(fields: Partial<NewJob> = {}): Make {
  return async ({ server }) => ({
    id: (await insertJob(server.db, { ...TOMORROW, ...fields })).id,
  });
}

function application(status: ApplicationStatus, fields?: Partial<NewJob>): Make<{ jobId: string }> {
  return ({ server, worker: { id: workerId } }) =>
    server.store.write(async (unit) => {
      const { id: jobId } = await insertJob(unit.db, { ...TOMORROW, ...fields });
      const { id } = await insertApplication(unit.db, { workerId, jobId, status });
      await settleApplication(unit, id);
      return { id, jobId };
    });
}

const applicant = application('pending');
const atWork = application('hired', RUNNING);
const staffedJob: Make = async (stage) => ({ id: (await application('hired')(stage)).jobId });

const reported: Make = async (stage) => {
  const { id } = await atWork(stage);
  await stage.call(workerApi.submitReport, { id, ...WORKED });
  return { id };
};

const timesheet: Make<{ version: string }> = async (stage) => {
  const { id, version } = (await stage.desk(consoleApi.getTimesheet, await reported(stage)))
    .timesheet;
  return { id, version };
};

function payRequest(status: PayStatus): Make {
  return async (stage) => {
    const { id } = await reported(stage);
    const request = {
      id,
      workerId: stage.worker.id,
      weekStart: '2027-01-04',
      amount: 1000,
      status,
    };
    await stage.server.db.insert(payRequests).values(request);
    return { id };
  };
}

async function edit(stage: Stage): Promise<RawInput<ConsoleApi['editPosting']>> {
  const { id, version } = (await stage.desk(consoleApi.getPosting, await staffedJob(stage)))
    .posting;
  return { id, version, hourlyWage: 1600 };
}

const notice: Make = async ({ server, worker: { id } }) => {
  await server.db
    .insert(notices)
    .values({ id, workerId: id, type: 'pay_update', title: '', body: '' });
  return { id };
};

const site: Make = async ({ desk }) => ({ id: (await desk(consoleApi.addSite, newSite())).id });

async function mailedCode(
  { server }: Stage,
  address: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const [mail] = await Promise.all([server.mailbox.next(({ to }) => to === address), ask()]);
  return codeIn(mail);
}

export const WORKER_CALLS: ValidCalls<WorkerApi> = {
  requestCode: () => ({ identifier: newAddress() }),
  async verifyCode(stage) {
    const identifier = String(stage.worker.email);
    const ask = (): Promise<unknown> => stage.call(workerApi.requestCode, { identifier });
    return { identifier, code: await mailedCode(stage, identifier, ask) };
  },
  updateProfile: () => ({ homeLat: 35.7, homeLng: 139.7, mutedNotices: ['hired'] }),
  searchJobs: () => TOKYO_STATION,
  getJob: staffedJob,
  applyToJob: plus(job(), { confirmed: true }),
  withdrawApplication: applicant,
  acknowledgeChanges: atWork,
  recordStep: plus(atWork, { step: 'arrived', at: NOW } as const),
  submitReport: plus(atWork, WORKED),
  readNotice: notice,
  listAlertedJobs: notice,
  requestPay: plus(reported, { amount: 1000 }),
  listPayRequests: () => JANUARY,
  saveAlert: () => ({ place: { label: '東京駅', ...TOKYO_STATION }, category: ['other'] }),
  async deleteAlert({ call }) {
    return (await call(workerApi.saveAlert, { place: { label: '東京駅', ...TOKYO_STATION } }))
      .alert;
  },
};

export const CONSOLE_CALLS: ValidCalls<ConsoleApi> = {
  requestCode: () => ({ email: newAddress() }),
  async verifyCode(stage) {
    const { email } = (await signInCoordinator(stage.server)).coordinator;
    const ask = (): Promise<unknown> => stage.desk(consoleApi.requestCode, { email });
    return { email, code: await mailedCode(stage, email, ask) };
  },
  flagNoShow: atWork,
  undoNoShow: atWork,
  async replaceHire(stage) {
    const { id, jobId } = await atWork(stage);
    const { id: workerId } = await insertWorker(stage.server.db);
    return { id, standbyId: (await insertApplication(stage.server.db, { workerId, jobId })).id };
  },
  getPosting: staffedJob,
  listHires: staffedJob,
  createPosting: () => jobFields(TOMORROW),
  previewEdit: edit,
  editPosting: edit,
  copyPosting: plus((stage) => job({ title: randomUUID() })(stage), { dates: ['2027-01-10'] }),
  recordOutsideHires: plus(job({ title: 'Filled outside' }), { count: 1 }),
  closePosting: staffedJob,
  reopenPosting: job({ status: 'closed' }),
  previewCancellation: staffedJob,
  cancelPosting: plus(staffedJob, REASON),
  getSite: site,
  addSite: newSite,
  editSite: site,
  previewRepinning: site,
  repinPostings: site,
  removeSite: site,
  listApplicants: job(),
  hire: inBulk(applicant),
  reject: inBulk(applicant),
  cancelHire: plus(atWork, REASON),
  hireOne: applicant,
  rejectRest: job({ status: 'closed' }),
  assignWorker: async (stage) => ({ ...(await job()(stage)), workerId: stage.worker.id }),
  getTimesheet: reported,
  async approveReports(stage) {
    const { id, version } = await timesheet(stage);
    return { ids: [id], versions: [version] };
  },
  enterTimes: plus(timesheet, {
    actualStart: '5:00',
    actualEnd: '7:30',
    breakMinutes: 0,
    ...REASON,
  }),
  approvePay: inBulk(payRequest('requested')),
  refusePay: inBulk(payRequest('requested')),
  markPaid: inBulk(payRequest('approved')),
  getWorker: worker,
  listWorkerJobs: worker,
  registerWorker: () => ({
    registrationNumber: randomUUID(),
    displayName: 'Sato Ren',
    email: newAddress(),
    language: 'ja',
    weeklyPayEligible: true,
  }),
  editWorker: worker,
  suspendWorker: plus(worker, REASON),
  reinstateWorker: worker,
  liftSignInPause: worker,
  signOutWorker: worker,
  addCoordinator: () => ({ name: 'Ueda Rin', email: newAddress(), role: 'coordinator' }),
  removeCoordinator: async ({ server }) => (await signInCoordinator(server)).coordinator,
  updateSettings: () => ({ minimumWage: 1226 }),
  importSheet: () => ({ kind: 'sites', fileName: '𠮷'.repeat(255) }),
  downloadTemplate: () => ({ kind: 'sites', format: 'csv' }),
  exportWorkers: () => ({ format: 'csv' }),
  exportSites: () => ({ format: 'xlsx' }),
  exportPostings: () => ({ format: 'xlsx', ...ALL_TIME }),
  exportPayRequests: () => ({ format: 'csv', status: 'requested' }),
  exportPayroll: () => ({ format: 'csv', ...ALL_TIME }),
  countPayrollShifts: () => JANUARY,
};
