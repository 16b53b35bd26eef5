import { findClash } from '@hitohi/core/rules/apply';
import type { Area } from '@hitohi/core/rules/geo';
import { objectToPosting } from '@hitohi/core/rules/posting';
import { japanDate } from '@hitohi/core/time/japan';
import { useMemo } from 'react';
import { datesFrom } from '../../data/search/searchChoices';
import { useApplications } from '../../hooks/applications/useApplications';
import { type Found, useJobSearch } from '../../hooks/search/useJobSearch';
import { useChoice } from '../../hooks/search/useSearchChoices';
import { useNow } from '../../hooks/useNow';

/** The jobs for the worker's choices, less those whose deadline passes while they are on screen. */
export function useShownJobs(area: Area | null): Found {
  const now = useNow();
  const { from, to } = datesFrom(japanDate(now), useChoice('dates'));
  const q = useChoice('q');
  const category = useChoice('category');
  const minWage = useChoice('minWage');
  const fitsCalendar = useChoice('fitsCalendar');
  const bookings = useApplications().data;

  const search = useMemo(
    () => area && { ...area, from, to, q, category, minWage },
    [area, from, to, q, category, minWage],
  );
  const found = useJobSearch(search);
  const jobs = useMemo(
    () =>
      found.jobs.filter(
        (job) => !objectToPosting(job, now) && !(fitsCalendar && findClash(job, bookings ?? [])),
      ),
    [found.jobs, now, fitsCalendar, bookings],
  );
  return { ...found, jobs };
}
