import { expect, it } from 'vitest';
import { signedInPhone } from '../__fixtures__/phone';
import { refusal } from '../__fixtures__/scriptedServer';
import { addReading, sendReadings } from './readings';

const READ = 'POST /notices/notice/read';

it.each([
  ['no answer', 'lost', 'rejected', 2],
  ['a 503', refusal(503), 'rejected', 2],
  ['a 404', refusal(404), 'fulfilled', 1],
  ['a 500', refusal(500), 'fulfilled', 1],
])('after %s, a reading is kept only if waiting can help', async (_, answer, status, tries) => {
  const { phone, server } = await signedInPhone();
  server.on(READ, () => answer);
  await addReading(phone.account, 'notice');

  await phone.launch();
  expect(await Promise.allSettled([sendReadings(phone.account)])).toMatchObject([{ status }]);
  expect(server.heard(READ)).toHaveLength(tries);
});
