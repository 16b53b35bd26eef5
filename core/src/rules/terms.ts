import * as v from 'valibot';
import type { Application } from '../entities/application';
import { Terms } from '../entities/job';
import { objection, type Objection } from './objection';

/** The terms, grouped as a person would name a change. */
const TOPIC_FIELDS = {
  shift: ['workDate', 'startTime', 'endTime'],
  break: ['breakMinutes'],
  meetingTime: ['meetingTime'],
  wage: ['hourlyWage'],
  allowance: ['travelAllowance'],
  site: ['siteName'],
  address: ['address'],
  pin: ['lat', 'lng'],
  meetingPoint: ['meetingPoint'],
  title: ['title'],
  dressCode: ['dressCode'],
  bring: ['bring'],
  description: ['description'],
} as const satisfies Record<string, (keyof Terms)[]>;

export type TermTopic = keyof typeof TOPIC_FIELDS;
const TERM_TOPICS = Object.keys(TOPIC_FIELDS) as TermTopic[];

const QUIET_TOPICS: readonly TermTopic[] = ['title', 'dressCode', 'bring', 'description'];

/** A change of time, place or wage sends a notice. Any other is only shown on My job. */
export function deservesNotice(topic: TermTopic): boolean {
  return !QUIET_TOPICS.includes(topic);
}

/** The terms alone, without the rest of the posting. */
export function termsOf(job: Terms): Terms {
  return v.parse(Terms, job);
}

export function changedTopics(before: Terms, after: Terms): TermTopic[] {
  return TERM_TOPICS.filter((topic) =>
    TOPIC_FIELDS[topic].some((field) => before[field] !== after[field]),
  );
}

const TERMS_CHANGED = objection(
  'terms_changed',
  'The terms of this job have just changed. Check them and try again.',
  'お仕事の条件が変更されました。内容を確認して、もう一度お試しください。',
);

/** Nobody agrees to terms that they have not seen. */
export function objectToStaleTerms(current: Terms, seen: Partial<Terms> = {}): Objection | null {
  return changedTopics({ ...current, ...seen }, current).length > 0 ? TERMS_CHANGED : null;
}

export function awaitsAcknowledgement({
  status,
  reportState,
  acknowledgedTerms,
  job,
}: Pick<Application, 'status' | 'reportState' | 'acknowledgedTerms'> & { job: Terms }): boolean {
  if (status !== 'hired' || reportState === 'completed' || !acknowledgedTerms) return false;
  return changedTopics(acknowledgedTerms, job).length > 0;
}
