import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import FigureTiles from '../common/FigureTiles';
import { formatMedian, formatShare } from './figures';

const ON_TIME_WARNING_THRESHOLD = 0.8;

export default function HeadlineFigures({ statistics }) {
  const { t } = useTranslation();
  const { medianSecondsToAssign, medianSecondsToResolve, onTimeShare } = statistics;

  return (
    <FigureTiles
      tiles={[
        { label: t('admin:insights.toAssign'), value: formatMedian(t, medianSecondsToAssign) },
        { label: t('admin:insights.toResolve'), value: formatMedian(t, medianSecondsToResolve) },
        {
          label: t('admin:insights.onTime'),
          value: formatShare(t, onTimeShare),
          color: onTimeShare < ON_TIME_WARNING_THRESHOLD ? colors.warningText : colors.successText,
        },
      ]}
    />
  );
}
