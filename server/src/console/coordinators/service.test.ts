import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { consoleApi } from '@hitohi/core/contract/console';
import { PAGE_SIZE } from '@hitohi/core/contract/console/paging';
import { intersectionBy, range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { coordinators } from '../../db/schema/coordinators';
import { signInCoordinator } from '../__fixtures__/coordinator';
import { pageOfServing } from './repository';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(async () => void (await server.db.delete(coordinators)));

it('keeps the last administrator, also when two remove each other at once', async () => {
  const [one, two] = [await signInCoordinator(server), await signInCoordinator(server)];
  await Promise.allSettled([
    one.call(consoleApi.removeCoordinator, { id: two.coordinator.id }),
    two.call(consoleApi.removeCoordinator, { id: one.coordinator.id }),
  ]);
  const [{ id }, ...others] = (await pageOfServing(server.db)).items;
  expect(others).toEqual([]);

  const { call } = id === one.coordinator.id ? one : two;
  await expect(call(consoleApi.removeCoordinator, { id })).rejects.toMatchObject({
    code: 'last_administrator',
  });
});

it('adds a removed coordinator again without reviving their old sign-in', async () => {
  const { call } = await signInCoordinator(server);
  const former = await signInCoordinator(server);
  const { id, ...fields } = former.coordinator;
  await expect(call(consoleApi.addCoordinator, fields)).rejects.toMatchObject({
    fields: { email: 'A coordinator already has this address.' },
  });

  await call(consoleApi.removeCoordinator, { id });
  expect(await call(consoleApi.addCoordinator, fields)).toEqual({
    coordinator: former.coordinator,
  });
  await expect(former.call(consoleApi.getSession, {})).rejects.toMatchObject({ status: 401 });
  const { items } = await call(consoleApi.listAuditLog, { recordId: id });
  expect(items.map(({ action }) => action)).toEqual(['added', 'removed']);
});

it('lists the serving coordinators a page at a time', async () => {
  const { call } = await signInCoordinator(server);
  await server.db.insert(coordinators).values(
    range(PAGE_SIZE + 3).map((n) => ({
      id: `c-${n}`,
      name: `Colleague ${n}`,
      email: `c${n}@aoba.example`,
      role: 'coordinator',
      removedAt: n === 0 ? server.clock.now().toISOString() : null,
    })),
  );
  const first = await call(consoleApi.listCoordinators, {});
  const second = await call(consoleApi.listCoordinators, { after: first.next });
  expect([first.items.length, second.items.length, second.next]).toEqual([PAGE_SIZE, 3, null]);
  expect(intersectionBy(first.items, second.items, ({ id }) => id)).toEqual([]);
});

it('logs who changed the minimum wage, when, from what and to what', async () => {
  const { call } = await signInCoordinator(server, { name: 'Ueda Rin' });
  await call(consoleApi.updateSettings, { minimumWage: '１，３００円' });
  await call(consoleApi.updateSettings, { minimumWage: 1300 });

  expect(await call(consoleApi.getSettings, {})).toEqual({ minimumWage: 1300 });
  expect((await call(consoleApi.listAuditLog, { subject: 'settings' })).items).toMatchObject([
    {
      actorName: 'Ueda Rin',
      at: server.clock.now().toISOString(),
      changes: [{ field: 'minimumWage', from: 1226, to: 1300 }],
    },
  ]);
});

describe('coordinator:add', () => {
  const entry = fileURLToPath(new URL('../../entries/addCoordinator.ts', import.meta.url));
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const run = (...typed: string[]) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', entry, ...typed], { env });

  it('adds an administrator, whether or not the name is quoted', async () => {
    await run('Haru@Aoba.example', '工藤', '晴');
    expect((await pageOfServing(server.db)).items).toMatchObject([
      { email: 'haru@aoba.example', name: '工藤 晴', role: 'administrator' },
    ]);
  });

  it('names the argument that is wrong', async () => {
    await expect(run('Kudo Haru', 'haru@aoba.example')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^EMAIL: .*\nUsage: /),
    });
  });
});
