import { JOB_CATEGORIES, type Language } from '@hitohi/core/enums';
import { type Schedule, scheduledMinutes, shiftSpan } from '@hitohi/core/rules/shift';
import { japanTime } from '@hitohi/core/time/japan';
import type { Phrase } from '@hitohi/core/wording/phrase';
import type { JobRow } from '@hitohi/server/db/schema/jobPostings';
import { found } from '@hitohi/server/refusal';
import { subMinutes } from 'date-fns/subMinutes';
import * as v from 'valibot';
import { choose, roll } from './dice';
import roles from './roles.json' with { type: 'json' };
import { CUSTOMS, phrase, type Site, SITE_KINDS, siteColumns, SITES } from './sites';

const Role = v.object({
  category: v.picklist(JOB_CATEGORIES),
  wage: v.number(),
  hours: v.tupleWithRest([v.string()], v.string()),
  title: phrase,
  description: phrase,
});
type Role = v.InferOutput<typeof Role>;

export const ROLES = v.parse(
  v.object(v.entriesFromList(SITE_KINDS, v.tupleWithRest([Role], Role))),
  roles,
);

function detailsOf({ station }: Site): Phrase {
  return {
    en: `The site is five minutes' walk from ${station.en} Station. Give your name and worker number at the meeting point to get a pass. Lockers are provided.`,
    ja: `${station.ja}駅から徒歩5分です。集合場所でお名前と登録番号を伝え、入館証を受け取ってください。ロッカーをご利用いただけます。`,
  };
}

export interface Work {
  site: Site;
  role: Role;
}

/** A role, by its English title, at the regular site that `key` falls on. */
export function workTitled(title: string, key = title): Work {
  const all = SITES.tokyo.flatMap((site) => ROLES[site.kind].map((role) => ({ site, role })));
  const titled = all.filter(({ role }) => role.title.en === title);
  return found(titled[roll(key, titled.length)]);
}

export function scheduleOn(workDate: string, hours: string): Schedule {
  return { workDate, startTime: hours.slice(0, 5), endTime: hours.slice(-5) };
}

export type Draft = Omit<JobRow, 'createdAt' | 'updatedAt'>;

export function isSampleId(id: string): boolean {
  return id.startsWith('sample-');
}

/** `label` tells the postings of one date apart. */
export function draftPosting(
  label: string,
  { site, role }: Work,
  schedule: Schedule,
  language: Language,
): Draft {
  const code = `J${schedule.workDate.replaceAll('-', '').slice(2)}-${label}`;
  const { start } = shiftSpan(schedule);
  const hours = scheduledMinutes({ ...schedule, breakMinutes: 0 }) / 60;
  return {
    id: `sample-${code}`,
    code,
    title: role.title[language],
    category: role.category,
    ...schedule,
    breakMinutes: hours > 6 ? 60 : 0,
    meetingTime: site.kind === 'hall' ? japanTime(subMinutes(start, 15)) : null,
    hourlyWage: role.wage + 50 * roll(`${site.name.en} wage`, 5),
    travelAllowance: choose(`${code} allowance`, [0, 500, 500, 1000]),
    ...siteColumns(site, language),
    dressCode: CUSTOMS[site.kind].dressCode[language],
    bring: CUSTOMS[site.kind].bring[language],
    description: role.description[language],
    preWorkDetails: detailsOf(site)[language],
    slotsTotal: 2 + roll(`${code} slots`, 4),
    slotsFilled: 0,
    applyDeadline: subMinutes(start, 60).toISOString(),
    status: 'open',
    cancelReason: null,
  };
}
