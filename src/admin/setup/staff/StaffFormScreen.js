import { useTranslation } from 'react-i18next';

import { useStaff } from '../../../hooks/useStaff';
import RecordFallbackScreen from '../common/RecordFallbackScreen';
import StaffForm from './StaffForm';

export default function StaffFormScreen({ route }) {
  const { t } = useTranslation();
  const query = useStaff();
  const staffId = route.params?.staffId;
  const member = query.items.find(({ id }) => id === staffId);

  if (staffId && !member) {
    return <RecordFallbackScreen title={t('setup:staff.edit')} query={query} />;
  }
  const departments = query.items.map(({ department }) => department).sort();
  return <StaffForm member={member} departments={departments} />;
}
