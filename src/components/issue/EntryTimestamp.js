import { isSameDay } from 'date-fns/isSameDay';

import { useServerTime } from '../../hooks/useServerTime';
import { formatDay, formatTime } from '../../utils/format';
import { joinDetails } from '../../utils/labels';

/** The author, day and time of an entry, for use inside Text. Today is implied after an author. */
export default function EntryTimestamp({ author, createdAt }) {
  const now = useServerTime();
  const isDayImplied = Boolean(author) && isSameDay(createdAt, now);
  return joinDetails(author, !isDayImplied && formatDay(createdAt, now), formatTime(createdAt));
}
