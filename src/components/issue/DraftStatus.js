import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getDraftMessage } from '../../drafts/draftMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Chip from '../Chip';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import DraftActions from './DraftActions';
import { draftAppearance } from './draftAppearance';

/** Why a draft has not arrived and what can be done about it, for a card or a timeline entry. */
export default function DraftStatus({ draft, onEdit }) {
  const { t } = useTranslation();
  const appearance = draftAppearance[draft.status];
  const label = t(`issue:draft.status.${draft.status}`);
  const message = getDraftMessage(t, draft);
  const isSending = draft.status === 'sending';
  useAnnouncement(Boolean(draft.error) && `${label}. ${message}`);

  return (
    <View style={styles.status}>
      <Text variant="bodySmall" color={draft.error ? colors.dangerText : colors.meta}>
        {message}
      </Text>
      {isSending && <ProgressBar progress={draft.progress} label={label} style={styles.progress} />}
      <View style={styles.row}>
        <Chip label={label} icon={appearance.icon} tone={appearance} style={styles.chip} />
        <DraftActions draft={draft} onEdit={onEdit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the part of the buttons' touch targets that lies below their outline.
  status: { marginBottom: -spacing.xs },
  progress: { marginTop: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  chip: { alignSelf: 'center', marginVertical: spacing.sm },
});
