import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import type { ZonedInstant } from '../domain/reminderOccurrences';
import { useServices } from './useStateStore';

/** The time of this render. The component renders again on every full minute. */
export function useZonedNow(): ZonedInstant {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const delay =
      millisecondsInMinute - (clock.getTimestamp() % millisecondsInMinute);
    const timer = setTimeout(() => setTickCount(tickCount + 1), delay);
    return (): void => clearTimeout(timer);
  }, [clock, tickCount]);

  return { timestamp: clock.getTimestamp(), timeZone: clock };
}
