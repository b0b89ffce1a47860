import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import CardStripe from '../../components/issue/CardStripe';
import { draftAppearance } from '../../components/issue/draftAppearance';
import DraftStatus from '../../components/issue/DraftStatus';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import { formatIssueNumber, joinDetails } from '../../utils/labels';
import { useEditUpdate } from '../useEditUpdate';

/** `issue` is undefined once the task has gone to someone else, and its timeline with it. */
export default function UnsentUpdateCard({ draft, issue }) {
  const { t } = useTranslation();
  const editUpdate = useEditUpdate();

  return (
    <Card testID="draft-card" style={styles.card}>
      <View>
        <Text variant="cardTitle">{t(`issue:update.${draft.kind}`)}</Text>
        {issue && (
          <Text variant="meta">
            {joinDetails(issue.areaName, formatIssueNumber(issue.issueNumber))}
          </Text>
        )}
        {draft.error?.code === 'forbidden' && (
          <Text variant="meta">{t('staff:list.taskGone')}</Text>
        )}
      </View>
      <Text selectable>{draft.values.note}</Text>
      <DraftStatus draft={draft} onEdit={issue && editUpdate} />
      <CardStripe color={draftAppearance[draft.status].stripe} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    overflow: 'hidden',
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
