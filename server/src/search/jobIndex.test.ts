import { workerApi } from '@hitohi/core/contract/worker';
import type { JobPosting } from '@hitohi/core/entities/job';
import { JOB_CATEGORIES, JOB_STATUSES, RADII_KM } from '@hitohi/core/enums';
import { type JobSearch, searchJobs } from '@hitohi/core/rules/search';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { posting } from './__fixtures__/postings';
import { createJobIndex, type JobIndex } from './jobIndex';
import { encodeFindings } from './listing';

const START = new Date('2027-01-08T00:00:00+09:00');
const HOUR = 3_600_000;
const CENTRE = { lat: 35.75, lng: 139.75 };
const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const EVERYTHING = { from: '2027-01-08', to: '2027-01-22', q: '', category: [], minWage: 0 };

/** Each row is one word, in the ways that people write it. */
const WORDS = [
  ['office', 'OFFICE', 'Ｏｆｆｉｃｅ'],
  ['ばす', 'バス', 'ﾊﾞｽ'],
  ['ぱす', 'パス'],
  ['𠮷田'],
  ['100%'],
  ['a_b'],
  ['"q"\\'],
  ['倉'],
];

function answerOf(index: JobIndex, search: JobSearch, now: Date) {
  return JSON.parse(encodeFindings(index.search(search, now)).toString());
}

/** Shares no code with the index: the spherical chord for distance, and a table for spellings. */
function bruteForce(jobs: JobPosting[], search: JobSearch, now: Date): string[] {
  const toVector = ({ lat, lng }: typeof CENTRE) => {
    const [up, round] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
  };
  const centre = toVector(search);
  const kmTo = (job: JobPosting) =>
    2 * 6371 * Math.asin(Math.hypot(...toVector(job).map((part, axis) => part - centre[axis])) / 2);
  const wanted = WORDS.filter((spellings) => spellings.some((word) => search.q.includes(word)));
  const holds = (job: JobPosting, word: string) =>
    [job.title, job.siteName, job.description].some((text) => text.includes(word));

  return jobs
    .filter((job) => job.status === 'open' && job.slotsFilled < job.slotsTotal)
    .filter((job) => now < new Date(job.applyDeadline))
    .filter((job) => now < new Date(`${job.workDate}T${job.startTime}+09:00`))
    .filter((job) => search.from <= job.workDate && job.workDate <= search.to)
    .filter((job) => search.category.length === 0 || search.category.includes(job.category))
    .filter((job) => job.hourlyWage >= search.minWage && kmTo(job) <= search.radius)
    .filter((job) => wanted.every((spellings) => spellings.some((word) => holds(job, word))))
    .map((job) => `${(100 + kmTo(job)).toFixed(8)} ${job.workDate} ${job.startTime} ${job.id}`)
    .sort()
    .slice(0, 200)
    .map((line) => line.split(' ')[3]);
}

// Points lie on a binary grid, so that many share a place or lie at exactly the same distance.
const steps = fc.oneof(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -50, max: 50 }));
const place = {
  lat: steps.map((step) => CENTRE.lat + step / 256),
  lng: steps.map((step) => CENTRE.lng + step / 256),
};
const date = (min: number, max: number) =>
  fc.integer({ min, max }).map((day) => `2027-01-${String(day).padStart(2, '0')}`);
const text = (maxLength: number, between: string) =>
  fc.array(fc.constantFrom(...WORDS.flat()), { maxLength }).map((words) => words.join(between));
const mostly = <Value>(usual: Value, other: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary: other });

const anyId = fc.integer({ min: 1000, max: 2999 }).map(String);
const anyPosting = fc
  .record({
    id: anyId,
    ...place,
    title: text(2, '・'),
    siteName: text(1, ''),
    description: text(4, '。'),
    category: fc.constantFrom(...JOB_CATEGORIES),
    workDate: date(8, 24),
    startTime: fc.constantFrom('06:00', '09:00', '22:00'),
    hourlyWage: fc.constantFrom(1200, 1500, 1800),
    slotsFilled: mostly(0, fc.integer({ min: 1, max: 4 })),
    status: mostly('open', fc.constantFrom(...JOB_STATUSES)),
    applyDeadline: fc.nat(400).map((hours) => new Date(+START + hours * HOUR).toISOString()),
  })
  .map(posting);
const anySearch = fc.record({
  ...place,
  radius: fc.constantFrom(...RADII_KM, 20),
  from: mostly('2027-01-08', date(8, 15)),
  to: date(15, 28),
  q: fc.oneof(fc.constant(''), text(2, '　')),
  category: mostly([], fc.subarray([...JOB_CATEGORIES])),
  minWage: mostly(0, fc.constantFrom(1500, 1501)),
});
const anyRound = fc.record({
  written: fc.array(anyPosting, { minLength: 500, maxLength: 500 }),
  deleted: fc.array(anyId, { minLength: 60, maxLength: 60 }),
  hoursPassed: fc.nat(30),
  sweeps: fc.boolean(),
  searches: fc.array(anySearch, { minLength: 10, maxLength: 10 }),
});

describe('the job index', () => {
  it('equals the definition and a brute force while postings change and deadlines pass', () => {
    const sizes = new Set<string>();
    const history = fc.noBias(fc.noShrink(fc.array(anyRound, { minLength: 4, maxLength: 4 })));
    const staysEqual = fc.property(history, (rounds) => {
      const index = createJobIndex();
      const table = new Map<string, JobPosting>();
      let now = START;
      for (const { written, deleted, hoursPassed, sweeps, searches } of rounds) {
        for (const job of written) {
          table.set(job.id, job);
          index.put(job, now);
        }
        for (const id of deleted) {
          table.delete(id);
          index.remove(id);
        }
        now = new Date(+now + hoursPassed * HOUR);
        if (sweeps) index.sweep(now);

        const jobs = [...table.values()];
        for (const search of searches) {
          const answer = answerOf(index, search, now);
          const defined = v.parse(workerApi.searchJobs.output, searchJobs(jobs, search, now));
          expect(answer).toEqual(defined);
          expect(defined.jobs.map((job) => job.id)).toEqual(bruteForce(jobs, search, now));
          sizes.add(answer.truncated ? 'cut' : answer.jobs.length > 0 ? 'some' : 'none');
        }
      }
    });
    fc.assert(staysEqual, { seed: 20270108, numRuns: 6 });
    expect(sizes).toEqual(new Set(['none', 'some', 'cut']));
  });

  it.each(RADII_KM)(
    'includes the edge of a %i km radius, and nothing a metre past it',
    (radius) => {
      const index = createJobIndex();
      for (const [id, km] of Object.entries({ edge: radius, past: radius + 0.001 })) {
        const lat = CENTRE.lat + km / KM_PER_DEGREE;
        index.put(posting({ id, workDate: '2027-01-09', ...CENTRE, lat }), START);
      }
      const { jobs } = answerOf(index, { ...CENTRE, radius, ...EVERYTHING }, START);
      expect(jobs).toMatchObject([{ id: 'edge' }]);
    },
  );

  it('says that it cut only past 200, and filters before it cuts', () => {
    const index = createJobIndex();
    const search = { ...CENTRE, radius: 5, ...EVERYTHING };
    const near = { workDate: '2027-01-09', ...CENTRE };
    for (let count = 0; count < 200; count++) index.put(posting(near), START);
    expect(answerOf(index, search, START).truncated).toBe(false);

    index.put(posting({ ...near, id: 'far', lat: CENTRE.lat + 0.03, hourlyWage: 2000 }), START);
    expect(answerOf(index, search, START).truncated).toBe(true);
    expect(answerOf(index, { ...search, minWage: 2000 }, START)).toMatchObject({
      jobs: [{ id: 'far' }],
      truncated: false,
    });
  });
});
