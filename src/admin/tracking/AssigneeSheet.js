import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import { useStaff } from '../../hooks/useStaff';
import { joinDetails } from '../../utils/labels';
import RecordSheet from './RecordSheet';

/** Lists admins and deactivated staff too, because they may have held tasks before. */
export default function AssigneeSheet(sheetProps) {
  const { t } = useTranslation();
  const staffQuery = useStaff();

  return (
    <RecordSheet
      query={staffQuery}
      searchPlaceholder={t('admin:searchStaff')}
      describeRecord={({ displayName, department, role, active }) => ({
        label: displayName,
        description: joinDetails(
          department,
          role === 'admin' && t('issue:role.admin'),
          !active && t('admin:filters.deactivated'),
        ),
        leading: <Avatar name={displayName} size={40} />,
      })}
      {...sheetProps}
    />
  );
}
