import type { Language } from '@hitohi/core/enums';
import { meetingInstant, shiftSpan } from '@hitohi/core/rules/shift';
import type { TermTopic } from '@hitohi/core/rules/terms';
import { topicLabel, topicValue } from '@hitohi/core/wording/terms';
import { secondsInHour } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min } from 'date-fns/min';
import ical, { type ICalEventData, ICalEventStatus } from 'ical-generator';
import type { ApplicationRecord } from '../applications/record';

/** Calendars get shared, so pay and pre-work details stay in the app. */
const SHOWN: TermTopic[] = ['shift', 'meetingPoint', 'dressCode', 'bring'];

function toEvent({ id, job }: ApplicationRecord, language: Language): ICalEventData {
  const { start, end } = shiftSpan(job);
  const topics = job.meetingTime === null ? SHOWN : (['meetingTime', ...SHOWN] as const);
  const colon = { en: ': ', ja: '：' }[language];
  return {
    id: `${id}@hitohi`,
    // Some calendars take an edit only when this number has grown.
    sequence: Math.max(
      0,
      differenceInSeconds(job.updatedAt, job.createdAt, { roundingMethod: 'ceil' }),
    ),
    stamp: job.updatedAt,
    lastModified: job.updatedAt,
    status: ICalEventStatus.CONFIRMED,
    start: min([meetingInstant(job), start]),
    end,
    summary: job.title,
    location: {
      title: [job.siteName, job.address].filter(Boolean).join(', '),
      geo: { lat: job.lat, lon: job.lng },
    },
    description: topics
      .map((topic) => topicLabel(topic, language) + colon + topicValue(topic, job, language))
      .join('\n'),
  };
}

/** A subscribed calendar drops whatever the feed no longer lists, which is how a hire is cancelled. */
export function toCalendar(hires: ApplicationRecord[], language: Language): string {
  return ical({
    name: { en: 'Hitohi shifts', ja: 'Hitohi 勤務予定' }[language],
    prodId: { company: 'Hitohi', product: 'Shifts', language: language.toUpperCase() },
    ttl: secondsInHour,
    events: hires.map((hire) => toEvent(hire, language)),
  }).toString();
}
