import { expect } from 'vitest';
import { test } from '../harness/test';

test('E110 a coordinator signs in by mailed code, lands on the link that they opened, and signs out', async ({
  agency,
}) => {
  await agency.addCoordinator({ email: 'keiko@example.com' });
  const desk = await agency.openConsole({ coordinator: null, path: '/settings?tab=wage' });

  const code = agency.nextCode();
  await desk.labelled('E-mail address').fill(' Ｋeiko@example.com');
  await desk.page.keyboard.press('Enter');
  await expect(desk.labelled('6-digit code')).toBeVisible();
  await desk.page.reload();
  await desk.labelled('E-mail address').fill('keiko@example.com');
  await desk.button('Send code').click();
  await desk.labelled('6-digit code').fill((await code) === '000000' ? '000001' : '000000');
  await desk.button('Sign in').click();
  await expect(desk.text(/That code is not right/)).toBeVisible();
  await desk.labelled('6-digit code').fill(await code);
  await desk.button('Sign in').click();
  await expect(desk.labelled('Minimum hourly wage (yen)')).toHaveValue('1226');
  expect(await desk.page.evaluate('document.cookie')).toBe('');

  await desk.button('Account').click();
  await desk.text('Sign out').click();
  await expect(desk.button('Send code')).toBeVisible();
  expect(await agency.sql('SELECT id FROM coordinator_sessions')).toEqual([]);
});

test('E111 an administrator adds a coordinator, whose open console closes on removal', async ({
  agency,
}) => {
  const desk = await agency.openConsole({ path: '/settings' });
  await desk.button('Add coordinator').click();
  await desk.labelled('Name').fill('Ishii Daichi');
  await desk.labelled('E-mail address').fill('daichi@example.com');
  await desk.button('Add').click();
  await expect(desk.text('daichi@example.com')).toBeVisible();

  const theirs = await agency.openConsole({
    coordinator: { email: 'daichi@example.com' },
    path: '/settings',
  });
  await expect(theirs.text('You')).toBeVisible();
  await expect(theirs.button(/Add coordinator|Remove/)).toHaveCount(0);

  await desk.button('Remove').click();
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(theirs.button('Send code')).toBeVisible();
  expect(await agency.sql('SELECT name FROM coordinators WHERE removed_at IS NULL')).toEqual([
    { name: 'Hayashi Keiko' },
  ]);
});

test('E112 a form keeps what was typed while its coordinator signs in again', async ({
  agency,
}) => {
  const desk = await agency.openConsole({ path: '/workers' });
  await desk.button('Register worker').click();
  await desk.labelled('Name').fill('Abe Sora');
  await desk.labelled('Registration number').fill('W-0131');

  await agency.sql('DELETE FROM coordinator_sessions');
  const code = agency.nextCode();
  await desk.button('Send code').click();
  await desk.labelled('6-digit code').fill(await code);
  await desk.button('Sign in').click();

  await desk.labelled('Mobile number').fill('090-1111-0131');
  await desk.button('Register').click();
  await expect(desk.text('Abe Sora is registered.')).toBeVisible();
  expect(await agency.sql('SELECT registration_number FROM workers')).toEqual([
    { registration_number: 'W-0131' },
  ]);
});

test('E113 an unsaved minimum wage is not lost to a link, and a saved one is in the audit log', async ({
  agency,
}) => {
  const desk = await agency.openConsole({ path: '/settings?tab=wage' });
  await desk.labelled('Minimum hourly wage (yen)').fill('１，３００円');
  await desk.page.getByRole('link', { name: 'Workers' }).click();
  await desk.button('Keep editing').click();
  await desk.button('Save').click();
  await expect(desk.text('Saved.')).toBeVisible();

  await desk.text('Audit log').click();
  await expect(desk.page.getByRole('tabpanel')).toContainText(/Hayashi Keiko.*¥1,226 → ¥1,300/s);
  expect(await agency.sql('SELECT minimum_wage FROM agency_settings')).toEqual([
    { minimum_wage: 1300 },
  ]);
});

test('E116 an open minimum wage follows another administrator, and keeps what is being typed', async ({
  agency,
}) => {
  const desk = await agency.openConsole({ path: '/settings?tab=wage' });
  const theirs = await agency.openConsole({ path: '/settings?tab=wage' });
  const label = 'Minimum hourly wage (yen)';
  async function saveElsewhere(wage: string) {
    await theirs.labelled(label).fill(wage);
    await theirs.button('Save').click();
  }

  await saveElsewhere('1,300');
  await expect(desk.labelled(label)).toHaveValue('1300');
  await expect(theirs.labelled(label)).toHaveValue('1300');

  await desk.labelled(label).fill('1400');
  await saveElsewhere('1350');
  await expect(desk.text(/^Someone else set this to ¥1,350/)).toBeVisible();
  await desk.button('Save').click();
  await expect(theirs.labelled(label)).toHaveValue('1400');
  await expect(desk.text(/^Someone else/)).toBeHidden();
});

test.for([
  { width: 1280, language: 'en', colourScheme: 'light' },
  { width: 320, language: 'ja', colourScheme: 'dark' },
] as const)(
  'E114 pages and dialogs fit, pass axe and break no content policy: $width, $language, $colourScheme',
  async (look, { agency }) => {
    const { id } = await agency.addWorker({ suspended: true });
    await agency.sql(
      "INSERT INTO pay_requests (id, worker_id, week_start, amount) VALUES ('p', ?, '2027-01-04', 3000)",
      id,
    );
    const desk = await agency.openConsole({ ...look, path: '/pay' });
    const complaints: string[] = [];
    desk.page.on('console', (line) => line.type() === 'error' && complaints.push(line.text()));

    for (const [path, opener] of [
      ['/pay', /^(Refuse|却下)$/],
      [`/workers/${id}`, /^(Edit|編集)$/],
      ['/settings', /^(Add coordinator|担当者を追加)$/],
    ] as const) {
      await desk.page.goto(`${agency.server.url}/console${path}`);
      await expect(desk.button(opener)).toBeVisible();
      expect(await desk.page.evaluate('document.documentElement.scrollWidth'), path).toBe(
        look.width,
      );
      expect(await desk.accessibilityProblems()).toEqual([]);
      await desk.button(opener).first().click();
      await desk.page.waitForFunction(() => document.getAnimations().length === 0);
      expect(await desk.accessibilityProblems()).toEqual([]);
    }
    expect(complaints).toEqual([]);
  },
);

test('E115 a page that crashes leaves the top bar, and Reload brings it back', async ({
  agency,
}) => {
  const desk = await agency.openConsole({ path: '/settings' });
  const tab = (name: string) => desk.page.getByRole('link', { name });
  await expect(desk.button('Add coordinator')).toBeVisible();
  await desk.page.route('**/console/assets/route-*.js', (route) => route.abort(), { times: 1 });
  await tab('Pay').click();
  await expect(desk.text(/^Something went wrong on this page/)).toBeVisible();

  await tab('Settings').click();
  await expect(desk.button('Add coordinator')).toBeVisible();
  await desk.page.goBack();
  await desk.button('Reload').click();
  await expect(desk.text(/^Nothing to approve/)).toBeVisible();
});
