import { expect, it } from 'vitest';
import { aJob } from '../__fixtures__/examples';
import { workerApi } from '../contract/worker';
import { parseTolerantly } from './tolerant';

const hit = (id: string, fields = {}) => ({ ...aJob({ id }), distanceKm: 1, ...fields });

it('leaves out only the items that it cannot read', () => {
  const jobs = [hit('first'), hit('new', { status: 'paused' }), null, hit('last')];
  const { output } = parseTolerantly(workerApi.searchJobs.output, { jobs, truncated: false });
  expect(output.jobs.map(({ id }) => id)).toEqual(['first', 'last']);
});

it('lists a notice of a type that it does not know', () => {
  const words = { title: 'Survey', body: 'How was it?', createdAt: '2027-01-08T00:00:00.000Z' };
  const notice = { id: 'n', workerId: 'w', type: 'survey', jobId: null, readAt: null, ...words };
  const page = { notices: [notice], next: null, unread: 1 };
  expect(parseTolerantly(workerApi.listNotices.output, page).output.notices).toEqual([
    { ...notice, type: 'other' },
  ]);
});

it.each([undefined, '<html>', { jobs: [null] }])('still refuses %j', (answer) => {
  expect(parseTolerantly(workerApi.searchJobs.output, answer).success).toBe(false);
});
