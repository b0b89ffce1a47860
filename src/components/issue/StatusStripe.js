import { statusAppearance } from '../../constants/theme';
import { useDueTime } from '../../hooks/useDueTime';
import CardStripe from './CardStripe';

/** A component of its own so that a clock tick does not re-render the whole card. */
export default function StatusStripe({ issue }) {
  const dueTime = useDueTime(issue);
  return (
    <CardStripe color={statusAppearance[dueTime?.isOverdue ? 'overdue' : issue.status].stripe} />
  );
}
