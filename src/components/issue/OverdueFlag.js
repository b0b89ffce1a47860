import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, statusAppearance } from '../../constants/theme';
import { useDueTime } from '../../hooks/useDueTime';
import { formatDuration, formatRemainingTime } from '../../utils/format';
import Chip from '../Chip';
import Icon from '../Icon';
import Text from '../Text';

const DUE_SOON_MS = 30 * 60 * 1000;

/** Shows how long an issue has been overdue or, unless `overdueOnly`, when it falls due. */
export default function OverdueFlag({ issue, overdueOnly = false }) {
  const { t } = useTranslation();
  const dueTime = useDueTime(issue);

  if (!dueTime || (overdueOnly && !dueTime.isOverdue)) {
    return null;
  }
  if (dueTime.isOverdue) {
    const duration = formatDuration(dueTime.distanceMs);
    const { overdue } = statusAppearance;
    return <Chip label={t('issue:overdue', { duration })} icon={overdue.icon} tone={overdue} />;
  }

  const color = dueTime.distanceMs <= DUE_SOON_MS ? colors.warningText : colors.body;
  return (
    <View style={styles.row}>
      <Icon name="time-outline" size={15} color={color} />
      <Text variant="metaStrong" color={color} style={styles.label}>
        {t('issue:dueIn', { duration: formatRemainingTime(dueTime.distanceMs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
