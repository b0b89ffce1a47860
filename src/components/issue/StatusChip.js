import { useTranslation } from 'react-i18next';

import { statusAppearance } from '../../constants/theme';
import Chip from '../Chip';

export default function StatusChip({ status }) {
  const { t } = useTranslation();
  const appearance = statusAppearance[status];
  return <Chip label={t(`issue:status.${status}`)} icon={appearance.icon} tone={appearance} />;
}
