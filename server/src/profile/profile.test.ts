import { workerApi } from '@hitohi/core/contract/worker';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { updateProfile } from './service';

const server = await startTestServer();
afterAll(server.stop);

async function signIn() {
  const { call } = await server.signIn();
  return { patch: async (asked = {}) => (await call(workerApi.updateProfile, asked)).worker };
}

describe('the home area', () => {
  const NAKANO = { homeLat: 35.7058, homeLng: 139.6658, homeLabel: '中野駅' };

  it('stays as it is when something else changes', async () => {
    const { patch } = await signIn();
    await patch(NAKANO);
    const changes = { language: 'ja', mutedNotices: ['job_alert'] };
    expect(await patch(changes)).toMatchObject({ ...NAKANO, ...changes });
  });

  it.each([
    { homeLat: null, homeLng: null },
    { homeLat: 34.7025, homeLng: 135.4959 },
  ])('loses its label on becoming %o', async (place) => {
    const { patch } = await signIn();
    await patch(NAKANO);
    expect(await patch(place)).toMatchObject({ ...place, homeLabel: null });
  });
});

describe('a push token', () => {
  it('belongs to the last worker who registered it', async () => {
    const [first, second] = [await signIn(), await signIn()];
    await first.patch({ pushToken: 'handed-on', pushPlatform: 'ios' });

    expect(await second.patch({ pushToken: 'handed-on' })).toMatchObject({
      pushToken: 'handed-on',
    });
    expect(await first.patch()).toMatchObject({ pushToken: null });
  });

  it('ends with one worker when several register it at once', async () => {
    const rivals = await Promise.all(range(4).map(signIn));
    await Promise.all(rivals.map(({ patch }) => patch({ pushToken: 'contested' })));

    const profiles = await Promise.all(rivals.map(({ patch }) => patch()));
    expect(profiles.filter((worker) => worker.pushToken === 'contested')).toHaveLength(1);
  });

  it('is refused from a request that its sign-out overtook', async () => {
    const caller = { workerId: (await server.signIn()).worker.id, sessionId: 'just-ended' };
    const late = server.store.write((unit) => updateProfile(unit, caller, { pushToken: 'late' }));
    await expect(late).rejects.toMatchObject({ status: 401 });
  });
});
