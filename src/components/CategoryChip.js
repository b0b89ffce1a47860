import { useTranslation } from 'react-i18next';

import { categoryAppearance } from '../constants/theme';
import Chip from './Chip';

export default function CategoryChip({ category }) {
  const { t } = useTranslation();
  const appearance = categoryAppearance[category];
  return <Chip label={t(`issue:category.${category}`)} icon={appearance.icon} tone={appearance} />;
}
