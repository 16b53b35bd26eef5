import { blankChallenge } from '@hitohi/server/auth/challenge';
import { openSession } from '@hitohi/server/auth/service';
import { signInChallenges } from '@hitohi/server/db/schema/signIn';
import { expect } from 'vitest';
import { testWith } from '../harness/test';

const test = testWith({ SMS_GATEWAY_URL: '' });

test('E120 registering names each fault at its field, and a lost reply registers nobody twice', async ({
  agency,
}) => {
  await agency.addWorker({ registrationNumber: 'W-0101' });
  const desk = await agency.openConsole({ path: '/workers' });
  await desk.button('Register worker').click();
  await desk.labelled('Name').fill('佐藤 蓮');
  await desk.labelled('Registration number').fill('Ｗ－０１０１');
  await desk.button('Register').click();
  await expect(desk.text('Enter an e-mail address, a mobile number, or both.')).toBeVisible();
  await desk.labelled('Mobile number').fill('０９０ １１１１ ０１０４');
  await desk.button('Register').click();
  await expect(desk.text('This belongs to Mori Aoi (W-0101).')).toBeVisible();

  await desk.labelled('Registration number').fill('W-0104');
  await desk.page.route(
    '**/console/api/workers',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await desk.button('Register').click();
  await expect(desk.text(/Could not reach the server/)).toBeVisible();
  await desk.button('Register').click();

  await expect(desk.page.getByRole('heading', { name: '佐藤 蓮' })).toBeVisible();
  await expect(desk.text(/A sign-in code has no way to reach this worker/)).toBeVisible();
  expect(await agency.sql("SELECT phone FROM workers WHERE display_name = '佐藤 蓮'")).toEqual([
    { phone: '+819011110104' },
  ]);
});

test('E121 a search lives in the address, and follows what other tools write', async ({
  agency,
}) => {
  await agency.addWorker({ displayName: 'ｶﾄｳ ﾕｲ' });
  await agency.addWorker();
  const desk = await agency.openConsole({ path: '/workers' });
  const cards = desk.page.getByRole('list', { name: 'Workers' }).getByRole('link');
  await expect(cards).toHaveCount(2);

  await desk.page.getByRole('searchbox').fill('かとう');
  await expect(cards).toHaveCount(1);
  await desk.page.reload();
  await expect(cards).toHaveCount(1);
  await expect(desk.page.getByRole('searchbox')).toHaveValue('かとう');

  await agency.addWorker({ displayName: 'カトウ ソラ' });
  await expect(desk.text('カトウ ソラ')).toBeVisible();
});

test('E122 an edit by keyboard asks before it is discarded, and keeps another’s change', async ({
  agency,
}) => {
  const { id } = await agency.addWorker({ phone: 'not a number' });
  const desk = await agency.openConsole({ path: `/workers/${id}` });
  const { keyboard } = desk.page;
  await desk.button('Edit').press('Enter');
  await desk.labelled('Date of birth').fill('2009-04-02');
  await desk.labelled('Hours cap').fill('28');
  await agency.sql("UPDATE workers SET display_name = 'Hara Aoi'");

  await keyboard.press('Escape');
  await expect(desk.text('Discard your changes?')).toBeVisible();
  await keyboard.press('Enter');
  await expect(desk.page.locator('input:focus')).toHaveValue('28');
  await keyboard.press('Enter');

  await expect(desk.text('28 hours in any seven days')).toBeVisible();
  await expect(desk.page.locator('button:focus')).toContainText('Edit');
  expect(
    await agency.sql('SELECT display_name, hours_cap, YEAR(birth_date) AS born FROM workers'),
  ).toEqual([{ display_name: 'Hara Aoi', hours_cap: 28, born: 2009 }]);
});

test('E123 a suspension needs a reason, which the worker’s history keeps', async ({ agency }) => {
  const { id } = await agency.addWorker();
  const desk = await agency.openConsole({ path: `/workers/${id}?tab=history` });
  await desk.button('Suspend').click();
  await desk.button('Suspend').click();
  await expect(desk.text('This is required.')).toBeVisible();
  await desk.labelled('Reason').fill('<b>Visa</b> expired');
  await desk.button('Suspend').click();

  await expect(desk.page.getByRole('tabpanel')).toContainText('<b>Visa</b> expired');
  expect(await agency.sql('SELECT suspended FROM workers')).toEqual([{ suspended: 1 }]);
  await desk.button('Reinstate').click();
  await expect(desk.text('Mori Aoi can apply again.')).toBeVisible();
  expect(await agency.sql('SELECT suspended FROM workers')).toEqual([{ suspended: 0 }]);
});

test('E124 a lost phone is signed out, and a sign-in pause is lifted', async ({ agency }) => {
  const { id, email: identifier } = await agency.addWorker({ pushToken: 'lost phone' });
  await agency.server.store.write(async (unit) => openSession(unit, await unit.workers.find(id)));
  const challenge = blankChallenge({ audience: 'worker', identifier }, agency.clock.now());
  await agency.db.insert(signInChallenges).values({ ...challenge, wrongThatDay: 20 });
  const desk = await agency.openConsole({ path: `/workers/${id}` });

  await desk.button('Sign out lost phone').click();
  await desk.button('Sign out').click();
  await expect(desk.text('Not signed in')).toBeVisible();
  expect(await agency.sql('SELECT push_token FROM workers')).toEqual([{ push_token: null }]);

  await desk.button('Lift pause').click();
  await expect(desk.text(/^Sign-in is paused/)).toBeHidden();
  await desk.text('History').click();
  await expect(desk.page.getByRole('tabpanel')).toContainText(/Pause lifted.*Signed out/s);
});

test('E125 arrows walk a list, and Tab goes from a card to its record', async ({ agency }) => {
  for (const displayName of ['Abe Sora', 'Ito Mio', 'Sato Ren']) {
    await agency.addWorker({ displayName, registrationNumber: displayName.charAt(0) });
  }
  const desk = await agency.openConsole({ path: '/workers' });
  const { keyboard } = desk.page;
  const focused = desk.page.locator(':focus');
  await expect(desk.text('Sato Ren')).toBeVisible();

  await desk.labelled('Show').press('Tab');
  await keyboard.press('ArrowDown');
  await expect(focused).toContainText('Ito Mio');
  await keyboard.press('Enter');
  await expect(desk.page.getByRole('heading', { name: 'Ito Mio' })).toBeVisible();
  await keyboard.press('Tab');
  await expect(focused).toContainText('Edit');
});
