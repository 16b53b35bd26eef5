import { expect, it } from 'vitest';
import { aHire, aJob, aReport, at } from '../__fixtures__/examples';
import { monthOf } from '../time/dates';
import { advancesPaid, earningsIn } from './earnings';

const JANUARY = monthOf('2027-01-08');

function worked(jobFields, reportFields = {}, status = 'hired') {
  const job = aJob({ travelAllowance: 500, ...jobFields });
  return aHire({ job, status, report: aReport(job, reportFields) });
}

it('adds up the reported shifts of a month by their work dates, keeping extra time apart', () => {
  const { shifts, total } = earningsIn(JANUARY, [
    worked({ id: 'night', workDate: '2027-01-31', startTime: '22:00', endTime: '06:00' }),
    worked({ id: 'overtime' }, { actualEnd: at('17:20').toISOString() }),
    worked({ id: 'february', workDate: '2027-02-01' }),
    aHire(),
  ]);
  expect(shifts.map(({ job }) => job.id)).toEqual(['overtime', 'night']);
  expect(total).toEqual({
    minutes: 840,
    pay: 21_000,
    waitingMinutes: 20,
    waitingPay: 500,
    allowance: 1000,
  });
});

it('lists work on a cancelled hire, but counts it only once it is approved', () => {
  const waiting = worked({}, {}, 'cancelled_by_agency');
  expect(earningsIn(JANUARY, [waiting])).toMatchObject({
    shifts: [{ earned: null }],
    total: { pay: 0, allowance: 0 },
  });
  const approved = worked({}, { approval: waiting.report }, 'cancelled_by_agency');
  expect(earningsIn(JANUARY, [approved]).total).toMatchObject({ pay: 10_500, allowance: 500 });
});

it('gives no allowance for a report that was amended to no time at all', () => {
  const approval = { ...worked({}).report, breakMinutes: 480 };
  expect(earningsIn(JANUARY, [worked({}, { approval })]).total).toMatchObject({
    pay: 0,
    allowance: 0,
  });
});

it('counts only the advances that have been paid', () => {
  const statuses = ['requested', 'approved', 'paid', 'paid', 'refused'];
  expect(advancesPaid(statuses.map((status) => ({ status, amount: 1000 })))).toBe(2000);
});
