import { consoleApi } from '@hitohi/core/contract/console';
import { CLOSE_SIGNED_OUT } from '@hitohi/core/contract/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { expect, it } from 'vitest';
import { callerAt } from '../__fixtures__/testServer';
import { signInCoordinator } from '../console/__fixtures__/coordinator';
import { insertJob, insertWorker } from '../db/__fixtures__/rows';
import { codeIn } from '../delivery/__fixtures__/inbox';
import { listen } from '../live/__fixtures__/client';
import { expectSoundBooks } from './__fixtures__/books';
import { install } from './__fixtures__/installation';

it('starts two servers at once on an empty database, and what is done on one holds on the other', async () => {
  const { db, mailbox, start } = await install();
  const [one, other] = await Promise.all([start(), start()]);
  const { call: desk } = await signInCoordinator(one);
  const { id: workerId, email: identifier } = await insertWorker(db);

  const mail = mailbox.next(({ to }) => to === identifier);
  await callerAt(other.url)(workerApi.requestCode, { identifier });
  const code = codeIn(await mail);
  const { token } = await callerAt(one.url)(workerApi.verifyCode, { identifier, code });
  const onOther = callerAt(other.url, token);
  const socket = await listen(other.url, token);
  async function applyFor(workDate: string) {
    const { id } = await insertJob(db, { workDate });
    return onOther(workerApi.applyToJob, { id, confirmed: true });
  }

  const { application } = await applyFor('2099-01-09');
  await desk(consoleApi.hireOne, { id: application.id });
  await expect.poll(() => socket.heard('notice').at(-1)?.notice.type).toBe('hired');

  await desk(consoleApi.suspendWorker, { id: workerId, reason: 'Visa expired' });
  await expect(applyFor('2099-01-10')).rejects.toMatchObject({ code: 'suspended' });
  await expect.poll(() => socket.heard('worker').at(-1)?.worker.suspended).toBe(true);

  await callerAt(one.url, token)(workerApi.signOut, {});
  expect((await socket.closed).code).toBe(CLOSE_SIGNED_OUT);
  await expect(onOther(workerApi.getProfile, {})).rejects.toMatchObject({ status: 401 });

  await expectSoundBooks(db, [['applications', { worker_id: workerId }]]);
  expect(one.output() + other.output()).not.toContain('failed');
}, 120_000);
