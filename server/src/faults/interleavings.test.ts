import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../__fixtures__/testServer';
import { startDatabaseProxy } from '../db/__fixtures__/proxy';
import { expectSoundBooks } from './__fixtures__/books';
import { prepareTraffic } from './__fixtures__/traffic';

const MOVES_A_DAY = 250;
const MOVES_BETWEEN_CUTS = 10;

it('keeps sound books through random moves on two servers, into a new week', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const servers = [server, await server.startAnother()];
  const { run, receipts, setbacks } = await prepareTraffic('2027-01-08', (dice) =>
    dice.pick(servers),
  );

  // Friday, Sunday and Tuesday. The jobs of one day's hires have ended by the next.
  for (const days of [0, 2, 2]) {
    server.clock.advance({ days });
    let moves = 0;
    await run(() => moves++ < MOVES_A_DAY);
    await expectSoundBooks(server.db, receipts);
  }

  expect(setbacks).toEqual(expect.arrayContaining(['job_full', 'overlap', 'over_limit']));
  expect(setbacks).not.toContain('unavailable');
  expect(receipts.map(([table]) => table)).toEqual(
    expect.arrayContaining(['applications', 'report_steps', 'report_versions', 'pay_requests']),
  );
}, 180_000);

it('keeps sound books when the line to MySQL breaks again and again in mid-traffic', async () => {
  const server = await startTestServer();
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(() => server.stop().finally(proxy.close));
  const distant = await server.startAnother({ environment: { DATABASE_URL: proxy.url } });
  const { run, receipts, setbacks } = await prepareTraffic('cut', () => ({
    ...server,
    url: distant.url,
  }));

  let moves = 0;
  await run(() => {
    if (++moves % MOVES_BETWEEN_CUTS === 0) proxy.cut();
    proxy.restore();
    return moves < MOVES_A_DAY;
  });

  await expectSoundBooks(server.db, receipts);
  expect(setbacks).toContain('unavailable');
}, 180_000);
