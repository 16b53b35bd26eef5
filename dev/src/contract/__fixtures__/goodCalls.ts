import type { RawInput } from '@hitohi/core/contract/route';
import { workerApi as api, type WorkerApi } from '@hitohi/core/contract/worker';
import type { SignedIn } from '@hitohi/server/__fixtures__/testServer';
import { TOKYO_STATION } from '@hitohi/server/db/__fixtures__/rows';
import { codeIn } from '@hitohi/server/delivery/__fixtures__/inbox';
import { found } from '@hitohi/server/refusal';
import { applied, fullDay, hired, reported } from './scenes';
import { at, type ContractServer, TODAY } from './servers';

type GoodCall<Input> = (server: ContractServer) => Promise<SignedIn & { input: Input }>;

function after<Staged extends SignedIn, const Input>(
  stage: (server: ContractServer) => Promise<Staged>,
  inputOf: (staged: Staged, server: ContractServer) => Input | Promise<Input>,
): GoodCall<Input> {
  return async (server) => {
    const staged = await stage(server);
    return { ...staged, input: await inputOf(staged, server) };
  };
}

const signedIn = (server: ContractServer): Promise<SignedIn> => server.signIn();
const noInput = after(signedIn, () => ({}));
const ownNotice = after(hired, async ({ call }) => {
  const { notices } = await call(api.listNotices, {});
  return { id: found(notices[0]).id };
});
const ALERT = { place: { label: 'Tokyo Station', ...TOKYO_STATION }, radius: 3 };

/** For every route, a worker and an input that it accepts. A new route must join this to compile. */
export const GOOD_CALLS: { [Name in keyof WorkerApi]: GoodCall<RawInput<WorkerApi[Name]>> } = {
  health: noInput,
  getAgency: noInput,
  requestCode: after(signedIn, ({ worker }) => ({ identifier: found(worker.email) })),
  verifyCode: after(signedIn, async ({ worker, call }, { mailbox }) => {
    const identifier = found(worker.email);
    const mail = mailbox.next(({ to }) => to === identifier);
    await call(api.requestCode, { identifier });
    return { identifier, code: codeIn(await mail) };
  }),
  signOut: noInput,
  getProfile: noInput,
  updateProfile: after(signedIn, () => ({ language: 'ja', homeLat: 35.7, homeLng: 139.8 })),
  searchJobs: after(signedIn, () => ({ ...TOKYO_STATION, radius: 5, from: TODAY, minWage: 0 })),
  getJob: after(applied, ({ job }) => ({ id: job.id })),
  applyToJob: after(signedIn, async (_, server) => ({
    id: (await server.addJob()).id,
    confirmed: true,
    message: 'Hello',
  })),
  listApplications: after(applied, () => ({ from: TODAY, to: TODAY })),
  withdrawApplication: after(applied, ({ id }) => ({ id })),
  acknowledgeChanges: after(hired, ({ id }) => ({ id })),
  recordStep: after(hired, ({ id }) => ({ id, step: 'arrived', at: at('08:00') })),
  submitReport: after(hired, ({ id }, server) => {
    server.setClock(at('17:05'));
    return fullDay(id);
  }),
  listNotices: after(hired, () => ({})),
  readNotice: ownNotice,
  readNotices: after(hired, ({ job }) => ({ jobId: job.id })),
  getWeeklyPay: after(reported, () => ({})),
  requestPay: after(reported, () => ({ amount: 2000 })),
  listPayRequests: after(signedIn, () => ({ from: TODAY, to: TODAY })),
  listAlerts: noInput,
  saveAlert: after(signedIn, () => ALERT),
  deleteAlert: after(signedIn, async ({ call }) => ({
    id: (await call(api.saveAlert, ALERT)).alert.id,
  })),
  listAlertedJobs: ownNotice,
  getCalendarFeed: noInput,
  createCalendarFeed: noInput,
  revokeCalendarFeed: noInput,
};
