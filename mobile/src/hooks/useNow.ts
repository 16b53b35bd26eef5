import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useAppData } from './useAppData';

const minuteOf = (moment: Date): number => Math.ceil(moment.getTime() / millisecondsInMinute);

/**
 * The time, renewed as each minute begins, which is when windows open and days turn. It looks at
 * the clock every second, because timers stand still while a phone sleeps.
 */
export function useNow(): Date {
  const { now } = useAppData();
  const [shown, setShown] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => {
      if (minuteOf(now()) !== minuteOf(shown)) setShown(now());
    }, 1000);
    return () => clearInterval(timer);
  }, [now, shown]);
  return shown;
}
