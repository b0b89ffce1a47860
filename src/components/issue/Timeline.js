import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDrafts } from '../../hooks/useDrafts';
import Card from '../Card';
import SectionLabel from '../SectionLabel';
import Text from '../Text';
import DraftEntry from './DraftEntry';
import UpdateEntry from './UpdateEntry';

/** An issue's unsent notes and updates, newest first. */
export default function Timeline({ issue, onEditDraft }) {
  const { t } = useTranslation();
  const drafts = useDrafts({ issueId: issue.id })
    .filter((draft) => draft.kind !== 'report')
    .reverse();
  const updates = [...issue.updates].reverse();
  // Every issue has a `created` update, so an empty list means that only its list row is cached.
  const hasUpdates = updates.length > 0;

  return (
    <View style={styles.section}>
      <SectionLabel label={t('issue:timeline')} />
      <Card style={styles.card}>
        <View role="list" aria-label={t('issue:timeline')}>
          {drafts.map((draft) => (
            <DraftEntry key={draft.id} draft={draft} onEdit={onEditDraft} />
          ))}
          {updates.map((update, index) => (
            <UpdateEntry
              key={update.id}
              issue={issue}
              update={update}
              isLast={index === updates.length - 1}
            />
          ))}
        </View>
        {!hasUpdates && <Text>{t('issue:timelineUnavailable')}</Text>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: 14 },
});
