/** What the worker is searching for. It holds their position, so it lives in memory only. */
import type { Worker } from '@hitohi/core/entities/worker';
import type { Point } from '@hitohi/core/rules/geo';
import { DEFAULT_RADIUS_KM, defaultDates, type JobFilters } from '@hitohi/core/rules/search';
import type { DateRange } from '@hitohi/core/time/dates';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fix } from '../../device/location';

export interface NamedPoint extends Point {
  /** Empty for a spot with no name. */
  label: string;
}

/** `place` was chosen by its name, and `map` by panning there. */
export interface Centre extends NamedPoint {
  kind: 'current' | 'home' | 'place' | 'map';
}

export interface SearchChoices extends JobFilters {
  around: { kind: 'current' | 'home' } | (Centre & { kind: 'place' | 'map' });
  /** Null until the phone has answered. */
  fix: Fix | null;
  radius: number;
  /** Null for the default, which follows today. */
  dates: DateRange | null;
  /** The keyword as typed. It becomes `q` once the typing pauses. */
  typed: string;
  fitsCalendar: boolean;
}

export const NO_FILTERS = { category: [], minWage: 0, fitsCalendar: false } as const;

export function createSearchChoices(): StoreApi<SearchChoices> {
  return createStore<SearchChoices>(() => ({
    around: { kind: 'current' },
    fix: null,
    radius: DEFAULT_RADIUS_KM,
    dates: null,
    typed: '',
    q: '',
    ...NO_FILTERS,
  }));
}

export function homeOf({
  homeLat: lat,
  homeLng: lng,
  homeLabel,
}: Pick<Worker, 'homeLat' | 'homeLng' | 'homeLabel'>): NamedPoint | null {
  return lat === null || lng === null ? null : { lat, lng, label: homeLabel ?? '' };
}

/** The position and the home area each stand in for the other. Null when there is neither. */
export function centreOf(
  { around, fix }: Pick<SearchChoices, 'around' | 'fix'>,
  home: NamedPoint | null,
): Centre | null {
  if ('lat' in around) return around;
  const atHome: Centre | null = home && { kind: 'home', ...home };
  if (around.kind === 'home' && atHome) return atHome;
  if (fix === null) return null;
  return fix.point ? { kind: 'current', label: '', ...fix.point } : atHome;
}

/** Days that have passed drop off the chosen dates, and the default returns when none is left. */
export function datesFrom(today: string, chosen: DateRange | null): DateRange {
  if (chosen === null || chosen.to < today) return defaultDates(today);
  return chosen.from < today ? { from: today, to: chosen.to } : chosen;
}
