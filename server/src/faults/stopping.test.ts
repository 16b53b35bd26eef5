import { workerApi } from '@hitohi/core/contract/worker';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { signInWorker } from '../__fixtures__/testServer';
import { insertJob } from '../db/__fixtures__/rows';
import { expectSoundBooks } from './__fixtures__/books';
import { install } from './__fixtures__/installation';
import { prepareTraffic } from './__fixtures__/traffic';

const KILLS = 20;
const MOVES_A_LIFE = 15;

it('loses and doubles nothing when killed in mid-traffic 20 times, while clients retry', async () => {
  const { db, start } = await install();
  let serving = start();
  const { run, receipts, setbacks } = await prepareTraffic('killed', () => serving);

  // One client pulls the plug between its moves, while the others are in the middle of theirs.
  let moves = 0;
  await run(() => {
    moves += 1;
    if (moves >= (KILLS + 1) * MOVES_A_LIFE) return false;
    if (moves % MOVES_A_LIFE === 0) {
      serving = serving.then(({ end }) => end('SIGKILL')).then(start);
    }
    return true;
  });

  await serving;
  await expectSoundBooks(db, receipts);
  expect(receipts.length).toBeGreaterThan(KILLS);
  expect(setbacks.filter((code) => code === 'unreachable').length).toBeGreaterThan(KILLS);
}, 400_000);

it('finishes the requests that it has begun when it is told to stop', async () => {
  const { db, start } = await install();
  const server = await start();
  const { id } = await insertJob(db, { workDate: '2099-01-09' });
  const workers = await Promise.all(range(4).map(() => signInWorker(server)));
  async function countWaiting() {
    const [rows] = await db.$client.query(
      "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND info LIKE 'select%job_postings%for update'",
    );
    return rows.length;
  }

  const { answers, exitCode } = await server.store.write(async ({ jobs }) => {
    await jobs.lock(id);
    const answers = workers.map(({ call }) => call(workerApi.applyToJob, { id, confirmed: true }));
    await expect.poll(countWaiting).toBe(workers.length);
    const exitCode = server.end('SIGTERM');
    await expect.poll(server.output).toContain('finishing open requests');
    return { answers, exitCode };
  });

  const made = await Promise.all(answers);
  expect(await exitCode).toBe(0);
  await expectSoundBooks(
    db,
    made.map(() => ['applications', { job_id: id }]),
  );
});
