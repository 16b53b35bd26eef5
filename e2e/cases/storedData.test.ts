import { mapValues } from 'es-toolkit';
import { expect } from 'vitest';
import { TODAY } from '../harness/clock';
import { test } from '../harness/test';
import { openMyJob, storedTaps } from '../harness/workday';
import firstFormat from './__fixtures__/phone-storage-1.json';

// Phones hold this format, so the snapshot is never regenerated. A new format adds one beside it.
test('E75 storage from the first release opens whole, and its queue is sent', async ({
  agency,
}) => {
  const worker = await agency.addWorker({ id: 'worker' });
  const phone = await agency.openPhone({ worker });
  await phone.setSignal('offline');
  await phone.writeStorage(mapValues(firstFormat, (record) => JSON.stringify(record)));
  const job = await agency.addJob({ id: 'job', workDate: TODAY });
  await agency.addApplication(worker, job, { id: 'hire', status: 'hired' });
  await agency.clock.moveTo('18:00');
  await phone.start({ prompted: true });

  await expect(phone.text('Survey data entry')).toBeVisible();
  await phone.openTab('Notifications');
  await expect(phone.text('You are hired')).toBeVisible();
  await phone.openTab('My page');
  await expect(phone.text(/W-000101/)).toBeVisible();
  await phone.button(/^Weekly pay/).click();
  await expect(phone.text('You can request · 4–10 Jan')).toBeVisible();
  await phone.button('Back').click();
  await openMyJob(phone, job);
  await expect(phone.text('Lockers take a ¥100 coin.')).toBeVisible();
  await expect(phone.button('Call agency')).toBeVisible();
  await expect(phone.text('Not sent yet')).toHaveCount(2);

  await phone.setSignal('online');
  await expect(phone.text('Sent')).toHaveCount(2);
  expect(await storedTaps(agency)).toEqual(['arrived 08:36']);
  expect(await agency.sql('SELECT comment FROM work_reports')).toEqual([{ comment: '残業なし' }]);
});
