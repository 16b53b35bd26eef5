import type { Application } from '@hitohi/core/entities/application';
import { type DateRange, isWithin, monthOf, plusDays } from '@hitohi/core/time/dates';
import { useState } from 'react';
import { type Loading, useApplicationsCovering } from './useApplications';

interface Calendar {
  month: DateRange;
  day: string;
  applications: Loading<Application[]>;
  showMonth: (month: string) => void;
  showDay: (day: string) => void;
}

/** Shows today, or what the worker chose today. A month opens on today, or else on its first job. */
export function useCalendar(today: string): Calendar {
  const [last, setChosen] = useState<{ today?: string; month?: string; day?: string }>({});
  const chosen = last.today === today ? last : {};
  const month = monthOf(chosen.day ?? chosen.month ?? today);
  // The grid and the hours cap both reach six days into the months on either side.
  const applications = useApplicationsCovering({
    from: plusDays(month.from, -6),
    to: plusDays(month.to, 6),
  });
  const workDates = applications.data?.map(({ job }) => job.workDate) ?? [];

  return {
    month,
    day: chosen.day ?? [today, ...workDates].find((date) => isWithin(date, month)) ?? month.from,
    applications,
    showMonth: (first) => setChosen({ today, month: first }),
    showDay: (day) => setChosen({ today, day }),
  };
}
