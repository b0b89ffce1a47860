import { useTranslation } from 'react-i18next';

import { tones } from '../../constants/theme';
import Chip from '../Chip';

export default function ReassignmentChip({ assigneeFirstName }) {
  const { t } = useTranslation();
  const label = assigneeFirstName
    ? t('issue:assigneeNoLongerStaff', { name: assigneeFirstName })
    : t('issue:needsReassignment');
  return <Chip label={label} icon="swap-horizontal" tone={tones.warning} />;
}
