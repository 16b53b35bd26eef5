import { aJob, at } from '@hitohi/core/__fixtures__/examples';
import { JobHit, type JobPosting } from '@hitohi/core/entities/job';
import { JOB_STATUSES } from '@hitohi/core/enums';
import { defaultDates, MAX_RESULTS, searchJobs } from '@hitohi/core/rules/search';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { storageOn } from '../__fixtures__/phone';
import { openRecordStore } from '../storage';
import { keepFound, keepOpened, readFound, readOpened, withPosting } from './postings';

const NOW = at('08:00');
const SEARCH = {
  lat: 35.681236,
  lng: 139.767125,
  radius: 5,
  ...defaultDates('2027-01-08'),
  q: '',
  category: [],
  minWage: 0,
};

function answer(postings: JobPosting[], search = SEARCH) {
  const { jobs, truncated } = searchJobs(postings, search, NOW);
  return { jobs: v.parse(v.array(JobHit), jobs), truncated };
}

describe('live results', () => {
  it('equal a fresh search after any run of changes', () => {
    const search = { ...SEARCH, q: 'badge', minWage: 1300 };
    const change = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      lat: fc.constantFrom(35.68, 35.7, 35.8),
      hourlyWage: fc.constantFrom(1200, 1300, 1500),
      description: fc.constantFrom('Hand out badges.', 'Print badges.', 'Greet visitors.'),
      slotsFilled: fc.nat(2),
      status: fc.oneof(fc.constant('open'), fc.constantFrom(...JOB_STATUSES)),
    });
    fc.assert(
      fc.property(fc.array(change.map(aJob), { maxLength: 30 }), (changes) => {
        const live = changes.reduce((held, job) => withPosting(held, job, search, NOW), answer([]));
        const latest = new Map(changes.map((job) => [job.id, job]));
        expect(live).toEqual(answer([...latest.values()], search));
      }),
      { seed: 1 },
    );
  });

  it('are cut again when a nearer posting joins a full list', () => {
    const full = answer(
      Array.from({ length: MAX_RESULTS }, (_, index) => aJob({ id: `job-${index}` })),
    );
    const { jobs, truncated } = withPosting(
      full,
      aJob({ id: 'near', lat: SEARCH.lat }),
      SEARCH,
      NOW,
    );
    expect([jobs.length, jobs[0].id, truncated]).toEqual([MAX_RESULTS, 'near', true]);
  });
});

describe('kept postings', () => {
  const near = aJob({ id: 'c', lat: 35.682 });
  const middle = aJob({ id: 'a', lat: 35.69 });
  const far = aJob({ id: 'b', lat: 35.71 });
  const open = (disk = new Map<string, string>()) => openRecordStore(storageOn(disk), 'cache');

  it('hold no centre, distance or distance order', async () => {
    const disk = new Map<string, string>();
    keepFound(await open(disk), answer([near, middle, far]), SEARCH, NOW);

    expect([...disk].join()).not.toMatch(/distance|35\.681236|139\.767125/);
    expect(readFound(await open(disk)).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
  });

  it('lose what a search no longer finds, and keep what lay outside it', async () => {
    const cache = await open();
    keepFound(cache, answer([near, middle, far]), SEARCH, NOW);
    keepFound(cache, answer([middle]), { ...SEARCH, radius: 3 }, NOW);
    expect(readFound(cache).map(({ id }) => id)).toEqual([middle.id, far.id]);
  });

  it('match a keyword in the description of one that has been opened', async () => {
    const cache = await open();
    keepFound(cache, answer([near, middle]), SEARCH, NOW);
    keepOpened(cache, middle);
    const { jobs } = searchJobs(readFound(cache), { ...SEARCH, q: 'visitors' }, NOW);
    expect(jobs.map(({ id }) => id)).toEqual([middle.id]);
  });

  it('keep the details of the thirty opened last, once each', async () => {
    const cache = await open();
    for (let index = 0; index < 40; index += 1) keepOpened(cache, aJob({ id: `job-${index}` }));
    keepOpened(cache, aJob({ id: 'job-20', bring: 'Gloves' }));

    const opened = readOpened(cache);
    expect(opened).toHaveLength(30);
    expect(opened.filter(({ id }) => id === 'job-20')).toMatchObject([{ bring: 'Gloves' }]);
  });
});
