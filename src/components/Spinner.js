import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../constants/theme';

export default function Spinner({ color = colors.primary, ...indicatorProps }) {
  const { t } = useTranslation();
  return <ActivityIndicator color={color} aria-label={t('common:loading')} {...indicatorProps} />;
}
