import { CLOSE_SIGNED_OUT } from '@hitohi/core/contract/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { workers } from '../db/schema/workers';
import { listen } from '../live/__fixtures__/client';
import { endSessions, openSession } from './service';
import { createSessionCache } from './sessionCache';

const server = await startTestServer();
const other = await server.startAnother();
afterAll(server.stop);

const { db, clock, store } = server;
const statusOf = (token?: string, at = other) =>
  at
    .caller(token)(workerApi.getProfile, {})
    .then(
      () => 200,
      (failure) => failure.status,
    );
const pushTokenOf = async ({ id }) => (await store.read().workers.find(id)).pushToken;

describe('a token', () => {
  it('is needed, and must be one that was given out', async () => {
    expect([await statusOf(), await statusOf('made-up')]).toEqual([401, 401]);
  });

  it('lasts 90 days from its last use', async () => {
    const { token } = await server.signIn();
    for (const days of [89, 89]) {
      clock.advance({ days });
      expect(await statusOf(token)).toBe(200);
    }
    clock.advance({ days: 90 });
    expect(await statusOf(token)).toBe(401);
  });

  it('costs no query once it is known', async () => {
    const { token, worker } = await server.signIn();
    const read = vi.fn(store.read);
    const sessions = createSessionCache({ ...store, read }, clock.now);
    await sessions.identify(token);
    read.mockClear();

    expect(await sessions.identify(token)).toMatchObject({ workerId: worker.id });
    expect(read).not.toHaveBeenCalled();
  });

  it('is not remembered when it is signed out while being checked', async () => {
    const { token, worker } = await server.signIn();
    const unit = store.read();
    const sessions = createSessionCache({ ...store, read: () => unit }, clock.now);
    const [session] = await unit.sessions.list([worker.id]);
    vi.spyOn(unit.sessions, 'find')
      .mockResolvedValueOnce(session)
      .mockImplementationOnce(async () => {
        await store.write((writing) => endSessions(writing, worker.id));
        sessions.forget(worker.id);
        return session;
      });

    await sessions.identify(token);
    expect(await sessions.identify(token)).toBeNull();
  });
});

describe('signing out', () => {
  it('holds here at once, and on another server and its sockets', async () => {
    const { token, call } = await server.signIn();
    const socket = await listen(other.url, token);
    await call(workerApi.signOut, {});

    expect(await statusOf(token, server)).toBe(401);
    expect(await socket.closed).toMatchObject({ code: CLOSE_SIGNED_OUT });
    expect(await statusOf(token)).toBe(401);
  });

  it('ends push to that phone and to no other', async () => {
    const { worker, call: oldPhone } = await server.signIn();
    const [newPhone, tablet] = await Promise.all(
      range(2).map(async () => server.caller(await openSession(store.read(), worker))),
    );
    await oldPhone(workerApi.updateProfile, { pushToken: 'old-phone' });
    await newPhone(workerApi.updateProfile, { pushToken: 'new-phone' });

    await oldPhone(workerApi.signOut, {});
    expect(await pushTokenOf(worker)).toBe('new-phone');
    await newPhone(workerApi.signOut, {});
    expect(await tablet(workerApi.getProfile, {})).toMatchObject({ worker: { pushToken: null } });
  });
});

describe('a worker edited by plain SQL', () => {
  const edit = ({ id }, changes) => db.update(workers).set(changes).where(eq(workers.id, id));

  it.each([{ email: 'moved@example.com' }, { phone: '+819033330002' }])(
    'is signed out for good by %o',
    async (contact) => {
      const before = { phone: 'phone' in contact ? '+819033330001' : null };
      const { worker, token, call } = await server.signIn(before);
      await call(workerApi.updateProfile, { pushToken: `phone-of-${worker.id}` });
      const socket = await listen(other.url, token);

      await edit(worker, contact);
      expect(await socket.closed).toMatchObject({ code: CLOSE_SIGNED_OUT });
      await expect.poll(() => pushTokenOf(worker)).toBeNull();
      await edit(worker, { email: worker.email, phone: worker.phone });
      expect(await createSessionCache(store, clock.now).identify(token)).toBeNull();
    },
  );

  it('stays signed in through a new name and a suspension', async () => {
    const { worker, token } = await server.signIn();
    const socket = await listen(other.url, token);
    await edit(worker, { displayName: 'Sato Aoi', suspended: true });

    await expect.poll(() => socket.heard('worker').at(-1)?.worker.suspended).toBe(true);
    expect(await statusOf(token)).toBe(200);
  });

  it('is signed out by being deleted', async () => {
    const { worker, token } = await server.signIn();
    expect(await statusOf(token)).toBe(200);
    await db.delete(workers).where(eq(workers.id, worker.id));
    await expect.poll(() => statusOf(token)).toBe(401);
  });
});
