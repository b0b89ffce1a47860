import { useMemo, useSyncExternalStore } from 'react';

import { getTickTime, subscribeToTicks } from '../stores/clockStore';
import { useAccount } from './useAccount';

const DATE_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' };

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_FIELDS, timeZone });
  } catch {
    // An old phone lacks recently named zones. Its own zone is normally the hospital's.
    return new Intl.DateTimeFormat('en-US', DATE_FIELDS);
  }
}

function createDateReader(timeZone) {
  const formatter = createFormatter(timeZone);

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
