import { useMemo, useSyncExternalStore } from 'react';

import { getTickTime, subscribeToTicks } from '../stores/clockStore';
import { useAccount } from './useAccount';

function createDateReader(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });

  return function readDate() {
    const [month, day, year] = formatter.format(getTickTime()).split('/');
    return `${year}-${month}-${day}`;
  };
}

/** Returns today's ISO date in the hospital's time zone, by the server's clock. */
export function useHospitalDate() {
  const { hospitalTimeZone } = useAccount();
  const readDate = useMemo(() => createDateReader(hospitalTimeZone), [hospitalTimeZone]);
  return useSyncExternalStore(subscribeToTicks, readDate);
}
