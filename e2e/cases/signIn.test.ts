import { expect } from 'vitest';
import { test } from '../harness/test';

const IDENTIFIER = 'E-mail address or phone number';

test('Check 1: an unregistered account is sent to the registration page', async ({ agency }) => {
  const phone = await agency.openPhone();
  await phone.signIn('visitor@example.com');
  await expect(phone.text('Registration required')).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  expect(await phone.accessibilityProblems()).toEqual([]);

  const [opened] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.button('Reserve a registration').click(),
  ]);
  const { registrationUrl } = await (await fetch(`${agency.server.url}/agency`)).json();
  await expect.poll(() => opened.url()).toBe(registrationUrl);
  expect(await agency.sql('SELECT id FROM workers UNION SELECT id FROM worker_sessions')).toEqual(
    [],
  );
});

test('E10 a worker signs in by phone number, past a slip, a restart, a wrong code and a resend', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ phone: '+819012345678' });
  const texts = agency.server.carriers.gateway.received;
  const phone = await agency.openPhone();

  await phone.labelled(IDENTIFIER).fill('090-1234');
  await phone.button('Send code').click();
  await expect(phone.text('Enter an e-mail address or a mobile number.')).toBeVisible();

  await phone.labelled(IDENTIFIER).fill('０９０ー１２３４ー５６７８');
  const [first] = await Promise.all([agency.nextCode(), phone.button('Send code').click()]);
  await expect(phone.text('We sent a code by text message to 090-1234-5678.')).toBeVisible();
  await expect(phone.button(/^Resend in \d+ s$/)).toBeDisabled();
  await expect(phone.button('Not registered yet? How to register')).toBeVisible();

  await phone.button('Change').click();
  await expect(phone.labelled(IDENTIFIER)).toHaveValue('090-1234-5678');
  await phone.button('Send code').click();
  await expect(phone.labelled('6-digit code')).toBeVisible();
  await phone.restart();
  await phone.labelled(IDENTIFIER).fill('09012345678');
  await phone.button('Send code').click();
  await phone.labelled('6-digit code').fill(first === '000000' ? '111111' : '000000');
  await phone.button('Sign in').click();
  await expect(phone.text(/^That code is not right/)).toBeVisible();
  expect(texts).toHaveLength(1);

  await agency.clock.moveTo('08:05');
  const [second] = await Promise.all([agency.nextCode(), phone.button('Resend code').click()]);
  await phone.labelled('6-digit code').fill(second);
  await phone.labelled('6-digit code').press('Enter');
  await expect(phone.page.getByRole('tab')).toHaveCount(4);
  expect(await agency.sql('SELECT worker_id FROM worker_sessions')).toEqual([
    { worker_id: worker.id },
  ]);
});

test('E11 signing in without a signal keeps what was typed and offers Retry', async ({
  agency,
}) => {
  const phone = await agency.openPhone();
  await phone.labelled(IDENTIFIER).fill('Aoi@Example.com');
  await phone.setSignal('offline');
  await phone.button('Send code').click();
  await expect(phone.text('Offline. Signing in needs a connection.')).toBeVisible();
  await expect(phone.button('Retry')).toBeVisible();

  await phone.setSignal('online');
  await phone.button('Retry').click();
  await expect(phone.text('We sent a code by e-mail to aoi@example.com.')).toBeVisible();
  expect(await agency.sql('SELECT identifier FROM sign_in_challenges')).toEqual([
    { identifier: 'aoi@example.com' },
  ]);
});

test('E12 a sign-in that the server ends returns to Sign-in, and says why', async ({ agency }) => {
  const worker = await agency.addWorker();
  const phone = await agency.openPhone({ worker });
  await phone.openTab('My page');

  await agency.sql('DELETE FROM worker_sessions');
  await expect(phone.text(/^Your sign-in has ended/)).toBeVisible();
  await expect(phone.page.getByText(worker.displayName)).toHaveCount(0);

  await phone.signIn(worker.email);
  await expect(phone.page.getByRole('tab')).toHaveCount(4);
  expect(await agency.sql('SELECT id FROM worker_sessions')).toHaveLength(1);
});
