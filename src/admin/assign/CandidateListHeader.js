import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SectionLabel from '../../components/SectionLabel';
import { colors, radii, spacing } from '../../constants/theme';
import AssigneeRow from '../common/AssigneeRow';

export default function CandidateListHeader({ issue, candidateCount }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      {Boolean(issue.assignedAt) && (
        <>
          <SectionLabel label={t('admin:assign.currentAssignee')} />
          <AssigneeRow issue={issue} numberOfLines={2} style={styles.assignee} />
        </>
      )}
      {candidateCount > 0 && (
        <SectionLabel
          label={t('admin:assign.withSkill', { category: t(`issue:category.${issue.category}`) })}
          count={candidateCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  assignee: {
    marginBottom: spacing.xs,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.page,
  },
});
