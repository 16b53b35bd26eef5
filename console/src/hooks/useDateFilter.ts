import { isRealDate } from '@hitohi/core/time/dates';
import { useFilter } from './useFilter';

/** Empty unless the address names a date that exists. */
export function useDateFilter(): [string, (date: string) => void] {
  const [named, set] = useFilter('date');
  return [isRealDate(named) ? named : '', set];
}
