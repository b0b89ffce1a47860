import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../components/Avatar';
import Chip from '../../components/Chip';
import RadioRow from '../../components/RadioRow';
import Text from '../../components/Text';
import { colors, tones } from '../../constants/theme';
import { joinDetails } from '../../utils/labels';
import CandidateAvailability from './CandidateAvailability';

export default function CandidateRow({ candidate, isSuggested, ...radioRowProps }) {
  const { t } = useTranslation();
  const { displayName, department, openTaskCount, overdueTaskCount } = candidate;
  const hasOverdueTasks = overdueTaskCount > 0;
  const openTasksLabel = hasOverdueTasks
    ? t('admin:assign.openTasksShort', { count: openTaskCount })
    : t('admin:assign.openTasks', { count: openTaskCount });

  return (
    <RadioRow
      title={displayName}
      leading={<Avatar name={displayName} />}
      titleAccessory={
        isSuggested && (
          <Chip label={t('admin:assign.suggested')} tone={tones.solid} style={styles.chip} />
        )
      }
      {...radioRowProps}
    >
      <Text variant="meta" color={colors.body}>
        {joinDetails(department, openTasksLabel)}
        {hasOverdueTasks && ', '}
        {hasOverdueTasks && (
          <Text variant="chip" color={colors.dangerText}>
            {t('admin:assign.overdueTasks', { count: overdueTaskCount })}
          </Text>
        )}
      </Text>
      <CandidateAvailability candidate={candidate} />
    </RadioRow>
  );
}

const styles = StyleSheet.create({
  chip: { marginVertical: 1, paddingVertical: 2 },
});
