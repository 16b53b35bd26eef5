import type { JobPosting } from '@hitohi/core/entities/job';
import { MAX_RESULTS } from '@hitohi/core/rules/search';
import { formatYen } from '@hitohi/core/wording/format';
import { joinLines, type Phrase } from '@hitohi/core/wording/phrase';
import { nameShift } from '../notices/news';
import type { Addressed } from '../notices/service';
import type { Match } from './matching';

function headline(count: number): Phrase {
  if (count === 1) return { en: 'A new job matches your alert', ja: '条件に合う新着のお仕事' };
  if (count > MAX_RESULTS) {
    return {
      en: `More than ${MAX_RESULTS} new jobs match your alerts`,
      ja: `条件に合う新着のお仕事が${MAX_RESULTS}件以上あります`,
    };
  }
  return {
    en: `${count} new jobs match your alerts`,
    ja: `条件に合う新着のお仕事が${count}件あります`,
  };
}

/** One posting is named to thousands of workers, and its dates are slow to word. */
const worded = new WeakMap<JobPosting, Phrase>();

function lineFor(job: JobPosting): Phrase {
  const known = worded.get(job);
  if (known) return known;
  const [shift, wage] = [nameShift(job), formatYen(job.hourlyWage)];
  const line = { en: `${shift.en}, ${wage} an hour`, ja: `${shift.ja}時給${wage}` };
  worded.set(job, line);
  return line;
}

export function alertNotice({ workerId, jobIds, named, count }: Match): Addressed {
  return {
    type: 'job_alert',
    workerId,
    jobId: count === 1 ? (named[0]?.id ?? null) : null,
    jobIds: count === 1 ? undefined : jobIds,
    title: headline(count),
    body: joinLines(...named.map(lineFor)),
  };
}
