import type { PostingFields } from '@hitohi/core/contract/console/postingFields';
import type { Posting } from '@hitohi/core/contract/console/postings';
import type { JobCategory } from '@hitohi/core/enums';
import { closesAtStart } from '@hitohi/core/rules/drafting';
import { readTime } from '@hitohi/core/text/typed';
import { japanDate, japanTime } from '@hitohi/core/time/japan';
import { mapValues } from 'es-toolkit';
import { changedFrom } from '../../../components/form/edits';

/** A posting as the form holds it. */
export type TypedPosting = Record<
  Exclude<keyof PostingFields, 'category' | 'preWorkDetails'>,
  string
> & { category: JobCategory };

export const BLANK_POSTING: TypedPosting = {
  code: '',
  title: '',
  category: 'event_staff',
  workDate: '',
  startTime: '',
  endTime: '',
  breakMinutes: '60',
  meetingTime: '',
  hourlyWage: '',
  travelAllowance: '',
  siteName: '',
  address: '',
  lat: '',
  lng: '',
  siteContact: '',
  sitePhone: '',
  meetingPoint: '',
  dressCode: '',
  bring: '',
  description: '',
  slotsTotal: '1',
  applyDeadline: '',
};

export function asTyped(posting: Posting): TypedPosting {
  const { category, applyDeadline: deadline } = posting;
  const hasDeadline = Date.parse(deadline) && !closesAtStart(posting);
  return {
    ...mapValues(BLANK_POSTING, (_, name) => String(posting[name] ?? '')),
    category,
    applyDeadline: hasDeadline ? `${japanDate(deadline)}T${japanTime(deadline)}` : '',
  };
}

/** A start of `25:00` counts from the date on screen, so that date goes with it. */
export function editsBetween(initial: TypedPosting, typed: TypedPosting): Partial<TypedPosting> {
  const { workDate, startTime } = typed;
  return {
    ...changedFrom(initial, typed),
    ...(readTime(startTime)?.nextDay && { workDate, startTime }),
  };
}
