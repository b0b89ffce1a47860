import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatIssueTitle } from '../../utils/labels';
import Card from '../Card';
import Text from '../Text';
import CardHeading from './CardHeading';
import CardStripe from './CardStripe';
import { draftAppearance } from './draftAppearance';
import DraftStatus from './DraftStatus';

/** A report that has not reached the server. */
export default function DraftCard({ draft, onEdit }) {
  const { t } = useTranslation();
  const { category, description, roomLabel } = draft.values;
  // A code scanned offline has no area name yet.
  const areaName = draft.area?.name ?? t('issue:draft.scannedArea');

  return (
    <Card testID="draft-card" style={styles.card}>
      <CardHeading
        title={formatIssueTitle({ areaName, roomLabel })}
        category={category}
        createdAt={draft.createdAt}
      />
      <Text numberOfLines={2}>{description}</Text>
      <DraftStatus draft={draft} onEdit={onEdit} />
      <CardStripe color={draftAppearance[draft.status].stripe} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    overflow: 'hidden',
    paddingLeft: spacing.gutter,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
});
