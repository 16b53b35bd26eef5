/** What is arranged around this very moment, so that there is something to try at any hour. */
import type { ApplicationStatus, DayMark } from '@hitohi/core/enums';
import { dayMarkOf } from '@hitohi/core/rules/calendar';
import { type Schedule, shiftSpan } from '@hitohi/core/rules/shift';
import { plusDays, weekOf } from '@hitohi/core/time/dates';
import { japanDate, japanInstant, japanTime } from '@hitohi/core/time/japan';
import { toWorkDay } from '@hitohi/server/applications/view';
import type { WorkerRow } from '@hitohi/server/db/schema/workers';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { listApplications } from '../memory/repositories';
import { roll } from './dice';
import { type Draft, draftPosting, scheduleOn, workTitled } from './postings';
import { act, apply, decide, type Stage } from './stage';
import { ON_TIME, workShift } from './workdays';
import { CREW, LEADS, STUDENT } from './workers';

/** Minutes from the next quarter of an hour. */
function around(now: Date, from: number, to: number): Schedule {
  const quarter = roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
  const [start, end] = [addMinutes(quarter, from), addMinutes(quarter, to)];
  return { workDate: japanDate(start), startTime: japanTime(start), endTime: japanTime(end) };
}

/** `when` is a schedule, or a number of days from today at the role's usual hours. */
function jobFor(stage: Stage, worker: WorkerRow, title: string, when: Schedule | number): Draft {
  // Shifts that follow one another within minutes are at one site.
  const work = workTitled(title, typeof when === 'number' ? `${worker.id} ${when}` : worker.id);
  const schedule =
    typeof when === 'number'
      ? scheduleOn(plusDays(japanDate(stage.now), when), work.role.hours[0])
      : when;
  const label = `${schedule.startTime.replace(':', '')}-${worker.id.slice(-3)}`;
  return draftPosting(label, work, schedule, worker.language);
}

async function book(
  stage: Stage,
  { id: workerId }: WorkerRow,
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
async function fillCalendar(stage: Stage, lead: WorkerRow): Promise<void> {
  const { tables, now } = stage;
  const own = listApplications(tables, { workerId: lead.id });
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

/** Two teams at work and two people on standby, for the console's Today board. */
async function callCrew(stage: Stage): Promise<void> {
  const teams = [
    { title: 'Seminar set-up', when: around(stage.now, -30, 240), members: CREW.slice(0, 7) },
    { title: 'Picking and packing', when: around(stage.now, -255, 225), members: CREW.slice(7) },
  ];
  for (const { title, when, members } of teams) {
    const [first] = members;
    if (!first) continue;
    const job = { ...jobFor(stage, first, title, when), slotsTotal: Math.min(5, members.length) };
    for (const [index, member] of members.entries()) {
      await book(stage, member, job, index < job.slotsTotal ? 'hired' : 'pending');
    }
  }
}

/** Twenty-one of her 28 hours, so that a long shift in the same seven days is refused. */
async function bookStudent(stage: Stage): Promise<void> {
  const from = japanDate(stage.now);
  if (listApplications(stage.tables, { workerId: STUDENT.id, from }).length > 0) return;
  for (const days of [1, 2, 4]) {
    const job = jobFor(stage, STUDENT, 'Trade fair reception', days);
    await book(stage, STUDENT, { ...job, slotsTotal: 1 });
  }
}

export async function setScenes(stage: Stage): Promise<void> {
  for (const lead of LEADS) await fillCalendar(stage, lead);
  await callCrew(stage);
  await bookStudent(stage);
}
