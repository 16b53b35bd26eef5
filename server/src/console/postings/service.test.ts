import { consoleApi } from '@hitohi/core/contract/console';
import { PAGE_SIZE } from '@hitohi/core/contract/console/paging';
import { PostingEdits, PostingInput } from '@hitohi/core/contract/console/postingFields';
import { workerApi } from '@hitohi/core/contract/worker';
import { estimatedPay } from '@hitohi/core/rules/pay';
import { scheduledMinutes, shiftSpan } from '@hitohi/core/rules/shift';
import { japanInstant } from '@hitohi/core/time/japan';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import * as v from 'valibot';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { insertApplication, insertJob, insertWorker, jobFields } from '../../db/__fixtures__/rows';
import { jobPostings } from '../../db/schema/jobPostings';
import { signInCoordinator } from '../__fixtures__/coordinator';
import { addApplicant } from '../__fixtures__/hiring';
import { COMMAND_LINE } from '../unit';
import { planPostings } from './plan';
import { writePostings } from './write';

const server = await startTestServer();
afterAll(server.stop);
const { db } = server;
const { call } = await signInCoordinator(server);

const TYPED = { ...jobFields({ workDate: '2027-01-09' }), applyDeadline: '' };
const MORNING = { startTime: '09:00', endTime: '12:00', breakMinutes: 0 };
const AFTERNOON = { startTime: '13:00', endTime: '17:00', breakMinutes: 0 };

const addJob = (fields = {}) => insertJob(db, { workDate: '2027-01-09', ...fields });
const applicant = (displayName = 'Mori Aoi') => addApplicant(server, call, { displayName });
const fileOf = ({ id }) => call(consoleApi.getPosting, { id });
const hiresOf = async ({ id }, group?) => (await call(consoleApi.listHires, { id, group })).items;
const send = async (route, { id }, edits) =>
  call(route, { id, version: (await fileOf({ id })).posting.version, ...edits });
const edit = (job, edits) => send(consoleApi.editPosting, job, edits);
const namesIn = ({ told }) => told.map(({ displayName }) => displayName);

/** Gives the plan, and how many statements it took to make and write. */
function saveList(requests) {
  return server.store.write(async (given) => {
    const unit = { ...given, actor: COMMAND_LINE, language: 'en' };
    const sent = async () =>
      Number((await unit.db.execute("SHOW SESSION STATUS LIKE 'Questions'"))[0][0].Value);
    const before = await sent();
    const plan = await planPostings(
      unit,
      requests.map(({ id = null, edits }) => ({
        id,
        edits: v.parse(id ? PostingEdits : PostingInput, edits),
      })),
    );
    await writePostings(unit, plan);
    return { plan, statements: (await sent()) - before };
  });
}

it.each(['06:00', '30:00'])('publishes 22:00–%s as a night of ¥9,100', async (endTime) => {
  const typed = {
    ...TYPED,
    workDate: '2027-01-08',
    startTime: '22:00',
    endTime,
    hourlyWage: '¥1,300',
  };
  const { posting } = await fileOf(await call(consoleApi.createPosting, typed));
  expect(shiftSpan(posting).end).toEqual(japanInstant('2027-01-09', '06:00'));
  expect([scheduledMinutes(posting), estimatedPay(posting)]).toEqual([420, 9100]);
});

it('puts every objection at its field at once', async () => {
  await addJob({ code: '0041' });
  const typed = { ...TYPED, code: '００４１', hourlyWage: 1000, breakMinutes: 30 };
  await expect(call(consoleApi.createPosting, typed)).rejects.toMatchObject({
    fields: {
      code: 'Another posting has this code.',
      hourlyWage: 'The agency’s minimum wage is ¥1,226.',
      breakMinutes: 'The law requires a break of 45 minutes for these hours.',
    },
  });
});

it('stops an edit that makes a worker’s jobs overlap, names them, and sends nothing', async () => {
  const [first, second, worker] = await Promise.all([
    addJob(MORNING),
    addJob(AFTERNOON),
    applicant('Sato Ren'),
  ]);
  await worker.getHiredFor(first);
  await worker.getHiredFor(second);

  await expect(edit(second, { startTime: '11:00' })).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('Sato Ren'),
  });
  expect((await fileOf(second)).posting.startTime).toBe('13:00');
  expect(await worker.told()).toEqual(['hired', 'hired']);

  await saveList([
    { id: first.id, edits: AFTERNOON },
    { id: second.id, edits: MORNING },
  ]);
  expect(await worker.told()).toEqual(['hired', 'hired', 'job_changed', 'job_changed']);
  const together = [first, second].map(({ id }) => ({
    id,
    edits: { ...MORNING, workDate: '2027-03-01' },
  }));
  await expect(saveList(together)).rejects.toThrow('Sato Ren');
});

it('tells exactly those whom the preview named', async () => {
  const [job, hired, waiting] = await Promise.all([
    addJob(),
    applicant('Kato Yui'),
    applicant('Abe Sora'),
  ]);
  await hired.getHiredFor(job);
  await waiting.applyTo(job);

  for (const [edits, names] of [
    [{ dressCode: 'Casual' }, []],
    [{ hourlyWage: 1400 }, ['Abe Sora']],
    [{ preWorkDetails: 'Use gate 2.' }, ['Kato Yui']],
    [{ meetingTime: '8:30' }, ['Kato Yui', 'Abe Sora']],
  ]) {
    const preview = await send(consoleApi.previewEdit, job, edits);
    expect([namesIn(preview), preview.lowersWage]).toEqual([names, 'hourlyWage' in edits]);
    await edit(job, edits);
  }
  expect(namesIn(await call(consoleApi.previewCancellation, { id: job.id }))).toEqual([
    'Kato Yui',
    'Abe Sora',
  ]);
  await call(consoleApi.cancelPosting, { id: job.id, reason: 'Typhoon' });

  expect(await hired.told()).toEqual(['hired', 'pre_work_details', 'job_changed', 'job_cancelled']);
  expect(await waiting.told()).toEqual(['job_changed', 'job_changed', 'job_cancelled']);
  await expect(edit(job, { title: 'Back on' })).rejects.toMatchObject({ code: 'job_cancelled' });
  await expect(call(consoleApi.reopenPosting, { id: job.id })).rejects.toMatchObject({
    code: 'job_cancelled',
  });
});

it('takes another tool’s edit as a conflict, but not a hire', async () => {
  const [job, worker] = await Promise.all([addJob(), applicant()]);
  const { id, version } = (await fileOf(job)).posting;
  await worker.getHiredFor(job);
  await call(consoleApi.editPosting, { id, version });

  await db.update(jobPostings).set({ bring: 'Gloves' }).where(eq(jobPostings.id, id));
  await expect(call(consoleApi.editPosting, { id, version, title: 'Late' })).rejects.toMatchObject({
    status: 409,
    code: 'stale_edit',
  });
});

it('shows who has read the latest details and acknowledged a change', async () => {
  const [job, worker] = await Promise.all([addJob({ preWorkDetails: 'Gate 1' }), applicant()]);
  const id = await worker.getHiredFor(job);
  await worker.phone(workerApi.readNotices, { jobId: job.id });
  await edit(job, { meetingPoint: 'Lobby', hourlyWage: 1300 });
  expect(await hiresOf(job)).toMatchObject([
    { detailsReadAt: expect.any(String), hourlyWage: 1500, unacknowledged: [{ after: 'Lobby' }] },
  ]);

  await worker.phone(workerApi.acknowledgeChanges, { id });
  await edit(job, { preWorkDetails: 'Gate 2' });
  expect(await hiresOf(job)).toMatchObject([{ detailsReadAt: null, unacknowledged: [] }]);
});

it('counts every hire, and lists each group a page at a time', async () => {
  const job = await addJob({ slotsTotal: 60, preWorkDetails: 'Gate 1' });
  const ids = await Promise.all(
    range(PAGE_SIZE + 1).map(async () => {
      const { id: workerId } = await insertWorker(db);
      return (await insertApplication(db, { workerId, jobId: job.id })).id;
    }),
  );
  await call(consoleApi.hire, { ids });
  await edit(job, { meetingPoint: 'Lobby', hourlyWage: 1300 });
  const latecomer = await applicant();
  const lastId = await latecomer.getHiredFor(job);
  await latecomer.phone(workerApi.readNotices, { jobId: job.id });

  expect((await fileOf(job)).hires).toEqual({
    all: 52,
    unread: 51,
    read: 1,
    unacknowledged: 51,
    betterPaid: 51,
    unreported: 52,
  });
  expect(await hiresOf(job, 'read')).toMatchObject([{ id: lastId, hourlyWage: 1300 }]);
  const filter = { id: job.id, group: 'unacknowledged' };
  const first = await call(consoleApi.listHires, filter);
  const second = await call(consoleApi.listHires, { ...filter, after: first.next });
  expect([first.items.length, second.next]).toEqual([PAGE_SIZE, null]);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});

it('lets open and full follow the slots, while closed stays closed', async () => {
  const job = await addJob({ slotsFilled: 2 });
  const statuses = [];
  for (const step of [
    () => edit(job, { slotsTotal: 2 }),
    () => call(consoleApi.closePosting, { id: job.id }),
    () => edit(job, { slotsTotal: 4 }),
    () => call(consoleApi.reopenPosting, { id: job.id }),
  ]) {
    await step();
    statuses.push((await fileOf(job)).posting.status);
  }
  expect(statuses).toEqual(['full', 'closed', 'closed', 'open']);
  await expect(edit(job, { slotsTotal: 1 })).rejects.toMatchObject({ code: 'fewer_than_filled' });
});

it('copies to all of the dates or to none, and to no date twice', async () => {
  const { id } = await addJob({
    title: 'Tasting stand',
    code: 'T-1',
    slotsFilled: 3,
    status: 'full',
  });
  await expect(
    call(consoleApi.copyPosting, { id, dates: ['2027-01-20', '2027-01-02'] }),
  ).rejects.toThrow('Sat 2 Jan');
  await call(consoleApi.copyPosting, { id, dates: ['2027-01-12', '2027-01-11', '2027-01-12'] });
  await expect(
    call(consoleApi.copyPosting, { id, dates: ['2027-01-12', '2027-01-13'] }),
  ).rejects.toMatchObject({ fields: { dates: expect.stringContaining('posted for Tue 12 Jan.') } });
  expect(
    (await call(consoleApi.listPostings, { q: 'tasting', group: 'open' })).items,
  ).toMatchObject([
    { workDate: '2027-01-11', slotsFilled: 0 },
    { workDate: '2027-01-12', slotsFilled: 0 },
  ]);
});

it('shows a posting that holds nonsense, with its applicants, and lets it be corrected', async () => {
  const [job, worker] = await Promise.all([addJob({ title: 'Broken' }), applicant()]);
  const id = await worker.applyTo(job);
  await db.update(jobPostings).set({ startTime: '99:00' }).where(eq(jobPostings.id, job.id));

  expect((await call(consoleApi.listPostings, { q: 'broken' })).items).toMatchObject([
    { nonsense: 'start_time', waiting: 1 },
  ]);
  expect((await call(consoleApi.listApplications, { q: 'broken' })).items).toMatchObject([
    { obstacle: { code: 'nonsense' } },
  ]);
  await expect(call(consoleApi.hireOne, { id })).rejects.toMatchObject({
    status: 409,
    code: 'nonsense',
  });

  await edit(job, { startTime: '10:00' });
  expect((await fileOf(job)).posting.nonsense).toBeNull();
  expect(await worker.told()).toEqual(['job_changed']);
});

it('adds and changes a long list with no statement per row', async () => {
  const added = await saveList(
    range(300).map((place) => ({ edits: { ...TYPED, code: `L${place}` } })),
  );
  const changed = await saveList(
    added.plan.map(({ id }, place) => ({
      id,
      edits:
        place % 2
          ? { lat: 35.123456789, category: 'other', applyDeadline: '2027-01-08 18:00' }
          : { title: `Row ${place}` },
    })),
  );
  expect(Math.max(added.statements, changed.statements)).toBeLessThan(15);
  expect((await fileOf(added.plan[298])).posting).toMatchObject({
    ...added.plan[298].after,
    title: 'Row 298',
  });
  expect((await fileOf(added.plan[299])).posting).toMatchObject({
    ...added.plan[299].after,
    lat: 35.123456789,
    category: 'other',
    applyDeadline: '2027-01-08T09:00:00.000Z',
  });
});

it('keeps one site for a name however it is typed, and leaves postings alone', async () => {
  const typed = {
    siteName: '京橋 ホール',
    position: 'https://maps.apple.com/?ll=35.675,139.77',
    sitePhone: '０３ー１２３４ー５６７８',
  };
  const site = await call(consoleApi.addSite, typed);
  const job = await call(consoleApi.createPosting, { ...TYPED, ...site });
  await expect(call(consoleApi.addSite, { ...typed, siteName: '京橋ﾎｰﾙ' })).rejects.toMatchObject({
    fields: { siteName: 'Another site has this name.' },
  });

  await call(consoleApi.editSite, { id: site.id, position: '35.7, 139.8' });
  expect((await call(consoleApi.listSites, { q: 'ほーる' })).items).toEqual([
    { ...site, lat: 35.7, lng: 139.8 },
  ]);
  await call(consoleApi.removeSite, { id: site.id });
  expect((await fileOf(job)).posting).toMatchObject({ lat: 35.675, sitePhone: '03-1234-5678' });
  const { items } = await call(consoleApi.listAuditLog, { recordId: site.id });
  expect(items.map(({ action }) => action)).toEqual(['removed', 'edited', 'added']);
});

it('finds a renamed site’s postings, unless another site has taken the old name', async () => {
  const addSite = (siteName) => call(consoleApi.addSite, { siteName, position: '35.6, 139.7' });
  const { id, ...site } = await addSite('Pier 1');
  const [job, worker] = await Promise.all([addJob(site), applicant()]);
  await worker.getHiredFor(job);
  for (const siteName of ['Pier 2', 'Bay Hall']) await call(consoleApi.editSite, { id, siteName });
  await addSite('Pier 2');
  const anothers = await addJob({ ...site, siteName: 'Pier 2' });

  expect(await call(consoleApi.repinPostings, { id })).toMatchObject({ count: 1 });
  expect((await fileOf(job)).posting.siteName).toBe('Bay Hall');
  expect((await fileOf(anothers)).posting.siteName).toBe('Pier 2');
  expect(await worker.told()).toEqual(['hired', 'job_changed']);
});

it.each([-4, 0, 99])('corrects a slots_filled of %i from the hires', async (slotsFilled) => {
  const [{ id }, worker] = await Promise.all([addJob({ slotsTotal: 3 }), applicant()]);
  await worker.getHiredFor({ id });
  await db.update(jobPostings).set({ slotsFilled }).where(eq(jobPostings.id, id));

  await expect(call(consoleApi.recordOutsideHires, { id, count: 3 })).rejects.toMatchObject({
    fields: { count: 'There is room for at most 2. Add slots first.' },
  });
  await call(consoleApi.recordOutsideHires, { id, count: '２' });
  expect((await fileOf({ id })).posting).toMatchObject({
    nonsense: null,
    slotsFilled: 3,
    status: 'full',
  });
  const { items } = await call(consoleApi.listAuditLog, { recordId: id });
  expect(items[0].changes).toEqual([{ field: 'slotsFilled', from: slotsFilled, to: 3 }]);
});
