/** The agency's everyday business: each date's postings, and the regulars who apply to them. */
import type { Language } from '@hitohi/core/enums';
import { slotsLeft } from '@hitohi/core/rules/posting';
import { shiftSpan } from '@hitohi/core/rules/shift';
import { datesIn, daysFrom, plusDays } from '@hitohi/core/time/dates';
import { japanDate } from '@hitohi/core/time/japan';
import type { Phrase } from '@hitohi/core/wording/phrase';
import { found } from '@hitohi/server/refusal';
import { subMinutes } from 'date-fns/subMinutes';
import { range } from 'es-toolkit';
import { choose, inTurn, roll } from './dice';
import { type Draft, draftPosting, ROLES, scheduleOn, workTitled } from './postings';
import { doorstepSite, occasionalSite, type Ring, SITES } from './sites';
import { act, apply, decide, publish, type Stage } from './stage';
import { REGULARS } from './workers';

const DAYS_BEHIND = 8;
const DAYS_AHEAD = 24;
const OCCASIONAL: Ring[] = ['city', 'city', 'city', 'city', 'suburbs', 'suburbs'];
const ELSEWHERE_A_DAY = 4;
/** Postings at the regular sites in Tokyo get applicants. The others are left for you. */
const STAFFED_A_DAY = 5;

const MESSAGES: Phrase[] = [
  { en: 'I have worked at this site before.', ja: '以前こちらの現場で勤務したことがあります。' },
  { en: 'This is my first job of this kind.', ja: '初めてですが、よろしくお願いします。' },
  { en: 'I can stay later if needed.', ja: '残業にも対応できます。' },
];

/** The first rows of a newcomer's list. Each comes round once in the 15 dates of a first search. */
const DOORSTEP = [
  'Trade fair reception',
  'Survey data entry',
  'Coffee tasting stand',
  'Sample hand-out',
  'Labelling and inspection',
];
const DOORSTEP_EVERY_DAYS = 3;

function doorstepPostings(date: string, day: number, language: Language): Draft[] {
  if (day % DOORSTEP_EVERY_DAYS !== 0) return [];
  const rank = (day / DOORSTEP_EVERY_DAYS) % DOORSTEP.length;
  const { site, role } = workTitled(found(DOORSTEP[rank]));
  const work = { role, site: doorstepSite(rank, site.kind) };
  return [draftPosting('00', work, scheduleOn(date, role.hours[0]), language)];
}

function postingsOn(date: string, language: Language): Draft[] {
  const day = daysFrom('2020-01-01', date);
  const sites = [
    ...range(STAFFED_A_DAY).map((turn) => inTurn(SITES.tokyo, day * STAFFED_A_DAY + turn)),
    ...OCCASIONAL.map((ring, turn) => occasionalSite(`${date} site ${turn}`, ring)),
    ...range(ELSEWHERE_A_DAY).map((turn) => inTurn(SITES.elsewhere, day * ELSEWHERE_A_DAY + turn)),
  ];
  const postings = sites.map((site, index) => {
    const key = `${date} ${index}`;
    const role = choose(`${key} role`, ROLES[site.kind]);
    const schedule = scheduleOn(date, choose(`${key} hours`, role.hours));
    const label = String(index + 1).padStart(2, '0');
    return draftPosting(label, { site, role }, schedule, language);
  });
  return [...postings, ...doorstepPostings(date, day, language)];
}

async function staff(stage: Stage, job: Draft, applicants: string[]): Promise<void> {
  const { start } = shiftSpan(job);
  for (const workerId of applicants) {
    const key = `${job.id} ${workerId}`;
    const daysBefore = (least: number, most: number): Date =>
      subMinutes(start, least * 1440 + roll(key, (most - least) * 1440));

    const message = MESSAGES[roll(`${key} message`, 8)]?.[stage.language];
    const id = await apply(stage, daysBefore(4, 7), { workerId, job, message });
    if (id === null) continue;
    if (slotsLeft(stage.tables.find('jobs', job.id) ?? job) > 0) {
      await act(stage, daysBefore(2, 4), (unit) => decide(unit, id, 'hired'));
    } else {
      await act(stage, start, (unit) => decide(unit, id, 'rejected'));
    }
  }
}

export async function keepRoster(stage: Stage): Promise<void> {
  const today = japanDate(stage.now);
  const dates = datesIn({ from: plusDays(today, -DAYS_BEHIND), to: plusDays(today, DAYS_AHEAD) });
  for (const date of dates) {
    const postings = postingsOn(date, stage.language);
    const staffed = postings.slice(0, STAFFED_A_DAY);
    for (const job of date > today ? postings : staffed) publish(stage, job);

    const turnOf = (workerId: string): number => roll(`${date} ${workerId}`, 1000);
    const free = REGULARS.toSorted((first, second) => turnOf(first) - turnOf(second));
    for (const job of staffed) {
      await staff(stage, job, free.splice(0, job.slotsTotal + choose(job.id, [-1, 0, 0, 1, 2])));
    }
  }
}
