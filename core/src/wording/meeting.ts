import type { Terms } from '../entities/job';
import { meetingInstant } from '../rules/shift';
import { japanTime } from '../time/japan';
import type { Phrase } from './phrase';

/** `Meet at 08:30: Kyobashi Exhibition Hall, Staff entrance`. */
export function wordMeeting(job: Terms): Phrase {
  const time = japanTime(meetingInstant(job));
  const place = [job.siteName, job.meetingPoint].filter(Boolean);
  return { en: `Meet at ${time}: ${place.join(', ')}`, ja: `${time}集合：${place.join(' ')}` };
}
