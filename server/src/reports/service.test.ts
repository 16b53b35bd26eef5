import { at } from '@hitohi/core/__fixtures__/examples';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestStore } from '../store/__fixtures__/testStore';
import { recordStep, submitReport } from './service';

const { db, drop, runAt, addJob, addApplication, reload } = await createTestStore();
afterAll(drop);

const iso = (time) => at(time).toISOString();
const newHire = async (status = 'hired') => addApplication(await addJob(), status);

const tap = ({ id, workerId }, step, time, { received = time, sent = received } = {}) =>
  runAt(at(received), recordStep, workerId, {
    id,
    step,
    minutes: null,
    at: iso(time),
    sentAt: iso(sent),
  });

const report = ({ id, workerId }, received, fields = {}) =>
  runAt(at(received), submitReport, workerId, {
    id,
    actualStart: iso('09:00'),
    actualEnd: iso('17:00'),
    breakMinutes: 60,
    comment: null,
    at: iso(received),
    sentAt: iso(received),
    ...fields,
  });

describe('a tap', () => {
  it('keeps its own time when it arrives after the shift, and does not move the state back', async () => {
    const { application } = await tap(await newHire(), 'arrived', '08:30', { received: '19:00' });
    expect(application).toMatchObject({ arrivedAt: iso('08:30'), reportState: 'report_pending' });
  });

  it('cannot open its window with a fast clock', async () => {
    await expect(
      tap(await newHire(), 'arrived', '08:30', { received: '07:30' }),
    ).rejects.toMatchObject({ objection: { code: 'too_early' } });
  });

  it("keeps both a slow phone's time and the true one", async () => {
    const hire = await newHire();
    await tap(hire, 'arrived', '08:50', { sent: '08:50', received: '09:10' });
    expect((await reload(hire)).steps).toMatchObject([
      { at: iso('08:50'), sentAt: iso('08:50'), receivedAt: iso('09:10') },
    ]);
  });

  it('is stored once however often it is sent', async () => {
    const hire = await newHire();
    for (const step of ['arrived', 'break_start'])
      await Promise.all([1, 2, 3].map(() => tap(hire, step, '09:00')));
    expect((await reload(hire)).steps.map(({ step }) => step)).toEqual(['arrived', 'break_start']);
  });

  it("ends a break that another phone's arrival fell into", async () => {
    const hire = await newHire();
    await tap(hire, 'arrived', '12:10');
    await tap(hire, 'arrived', '08:50', { received: '14:00' });
    await tap(hire, 'break_start', '12:00', { received: '14:00' });
    const { application } = await tap(hire, 'break_end', '13:00', { received: '14:00' });
    expect(application).toMatchObject({ arrivedAt: iso('08:50'), reportState: 'working' });
  });

  it('joins a report that overtook it, unless it was made after the report', async () => {
    const hire = await newHire();
    await report(hire, '16:55');
    const { application } = await tap(hire, 'arrived', '08:30', { received: '18:00' });
    expect(application).toMatchObject({
      reportState: 'completed',
      report: { arrivedAt: iso('08:30') },
    });
    await expect(tap(hire, 'break_start', '16:58')).rejects.toMatchObject({
      objection: { code: 'already_reported' },
    });
  });
});

describe('a report', () => {
  it('closes an open break', async () => {
    const hire = await newHire();
    await tap(hire, 'arrived', '08:50');
    await tap(hire, 'break_start', '16:30');
    await report(hire, '17:05');
    expect(await reload(hire)).toMatchObject({
      reportState: 'completed',
      dueAt: null,
      report: { breakStart: iso('16:30'), breakEnd: iso('17:00') },
    });
  });

  it('is kept for a hire that was cancelled meanwhile, but not for a mere applicant', async () => {
    const cancelled = await newHire('cancelled_by_agency');
    await tap(cancelled, 'arrived', '08:50');
    await report(cancelled, '17:05');
    expect(await reload(cancelled)).toMatchObject({
      status: 'cancelled_by_agency',
      report: { arrivedAt: iso('08:50') },
    });
    await expect(report(await newHire('pending'), '17:05')).rejects.toMatchObject({
      objection: { code: 'not_hired' },
    });
  });

  it('is put off, not refused, while another tool has left nonsense in the posting', async () => {
    const hire = await newHire();
    const setLatitude = (lat) =>
      db.$client.query('UPDATE job_postings SET lat = ? WHERE id = ?', [lat, hire.jobId]);
    await setLatitude(139);
    await expect(report(hire, '17:05')).rejects.toMatchObject({ status: 503 });
    await setLatitude(35);
    expect((await report(hire, '17:05')).application.reportState).toBe('completed');
  });

  it('can be corrected until it is approved, with every version kept', async () => {
    const hire = await newHire();
    await report(hire, '17:05');
    await report(hire, '17:06');
    const corrected = await report(hire, '20:00', { breakMinutes: 45 });
    expect(corrected.report).toMatchObject({ breakMinutes: 45, submittedAt: iso('17:05') });

    const { id } = corrected.report;
    await db.$client.query('UPDATE work_reports SET approved_at = ? WHERE id = ?', [
      at('21:00'),
      id,
    ]);
    await expect(report(hire, '22:00', { breakMinutes: 0 })).rejects.toMatchObject({
      objection: { code: 'already_approved' },
    });
    const [versions] = await db.$client.query(
      'SELECT break_minutes FROM report_versions WHERE report_id = ? ORDER BY id',
      [id],
    );
    expect(versions).toEqual([{ break_minutes: 60 }, { break_minutes: 45 }]);
  });
});
