/** What is arranged around this very moment, so that there is something to try at any hour. */
import type { ApplicationStatus, DayMark } from '@hitohi/core/enums';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { type Schedule, shiftSpan } from '@hitohi/core/rules/shift';
import { plusDays, weekOf } from '@hitohi/core/time/dates';
import { japanDate, japanInstant, japanTime } from '@hitohi/core/time/japan';
import { acknowledgeChanges } from '@hitohi/server/applications/service';
import { toWorkDay } from '@hitohi/server/applications/view';
import { settleJob } from '@hitohi/server/settlement/service';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { compact } from 'es-toolkit';
import { listApplications } from '../memory/repositories';
import { SAMPLE_WORKERS } from './accounts';
import { roll } from './dice';
import { ON_TIME, TEAMS } from './habits';
import { type Draft, draftPosting, scheduleOn, workTitled } from './postings';
import { act, apply, decide, type Stage } from './stage';
import { workShift } from './workdays';
import { LEADS } from './workers';

/** Minutes from the next quarter of an hour. */
function around(now: Date, from: number, to: number): Schedule {
  const quarter = roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
  const [start, end] = [addMinutes(quarter, from), addMinutes(quarter, to)];
  return { workDate: japanDate(start), startTime: japanTime(start), endTime: japanTime(end) };
}

/** `when` is a schedule, or a number of days from today at the role's usual hours. */
function jobFor(stage: Stage, workerId: string, title: string, when: Schedule | number): Draft {
  // Shifts that follow one another within minutes are at one site.
  const work = workTitled(title, typeof when === 'number' ? `${workerId} ${when}` : workerId);
  const schedule =
    typeof when === 'number'
      ? scheduleOn(plusDays(japanDate(stage.now), when), work.role.hours[0])
      : when;
  const label = `${schedule.startTime.replace(':', '')}-${workerId.slice(-3)}`;
  return draftPosting(label, work, schedule, stage.language);
}

async function book(
  stage: Stage,
  workerId: string,
  job: Draft,
  status: ApplicationStatus = 'hired',
): Promise<string | null> {
  const latest = min([stage.now, subMinutes(shiftSpan(job).start, 1440)]);
  const decidedAt = subMinutes(latest, 10 + roll(job.id + workerId, 180));
  const id = await apply(stage, subMinutes(decidedAt, 300), { workerId, job });
  if (id !== null) await act(stage, decidedAt, (unit) => decide(unit, id, status));
  return id;
}

const PAST_WORK = [
  [-33, 'Picking and packing'],
  [-26, 'Concert usher'],
  [-19, 'Exam invigilator'],
  [-15, 'Coffee tasting stand'],
  [-12, 'Trade fair reception'],
  [-9, 'Merchandise stand'],
  [-4, 'Survey data entry'],
] as const;

/** Adds only what the worker's calendar lacks, so a restart piles nothing up. */
async function fillCalendar(stage: Stage, lead: string): Promise<void> {
  const { tables, now } = stage;
  const own = listApplications(tables, { workerId: lead });
  const today = japanDate(now);
  const has = (mark: DayMark, fromDay: number): boolean =>
    own
      .filter(({ job }) => job.workDate >= plusDays(today, fromDay))
      .some((record) => dayMarkOf(toWorkDay(record), now) === mark);
  const add = (
    title: string,
    when: Schedule | number,
    status?: ApplicationStatus,
  ): Promise<string | null> => book(stage, lead, jobFor(stage, lead, title, when), status);

  if (own.length === 0) {
    for (const [days, title] of PAST_WORK) await add(title, days);
    await add('Banquet server', 2, 'rejected');
  }

  const weekBegan = japanInstant(weekOf(today).from);
  if (!own.some(({ report }) => report && new Date(report.submittedAt) >= weekBegan)) {
    const id = await add('Kitchen appliance demonstration', -2);
    if (id !== null) await workShift(stage, id, ON_TIME, weekBegan);
  }
  if (!has('report_pending', -1)) await add('Sample hand-out', -1);
  await add('Labelling and inspection', around(now, -210, 30));
  await add('Picking and packing', around(now, 45, 225));
  if (!has('hired', 2)) await add('Trade fair reception', 3);
  if (!has('applied', 1)) await add('Coffee tasting stand', 5, 'pending');
}

/** A raise of which everyone has taken note, but for the first to be hired. */
async function raiseWage(stage: Stage, { id: jobId, hourlyWage }: Draft): Promise<void> {
  await act(stage, subMinutes(stage.now, 40), async (unit) => {
    await unit.jobs.update(jobId, { hourlyWage: hourlyWage + 100 });
    await settleJob(unit, jobId);
    for (const { id, workerId } of (await unit.applications.list({ jobId })).slice(1)) {
      await acknowledgeChanges(unit, workerId, { id });
    }
  });
}

async function callCrew(stage: Stage): Promise<void> {
  for (const { title, from, to, cast, members } of TEAMS) {
    const [first] = members;
    if (!first) continue;
    const slotsTotal = compact(cast).length;
    const job = { ...jobFor(stage, first, title, around(stage.now, from, to)), slotsTotal };
    if (stage.tables.find('jobs', job.id)) continue;
    // Those on standby apply first, since a full posting takes no applications.
    for (const member of members.slice(slotsTotal)) await book(stage, member, job, 'pending');
    for (const member of members.slice(0, slotsTotal)) await book(stage, member, job);
    if (from > 0 && stage.tables.find('jobs', job.id)) await raiseWage(stage, job);
  }
}

/** Twenty-one of her 28 hours, so that a long shift in the same seven days is refused. */
async function bookStudent(stage: Stage): Promise<void> {
  const workerId = SAMPLE_WORKERS.student.id;
  const from = japanDate(stage.now);
  if (listApplications(stage.tables, { workerId, from }).length > 0) return;
  for (const days of [1, 2, 4]) {
    const job = jobFor(stage, workerId, 'Trade fair reception', days);
    await book(stage, workerId, { ...job, slotsTotal: 1 });
  }
}

export async function setScenes(stage: Stage): Promise<void> {
  for (const lead of LEADS) await fillCalendar(stage, lead);
  await callCrew(stage);
  await bookStudent(stage);
}
