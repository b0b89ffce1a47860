import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useConfirm } from '../../hooks/useConfirm';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import Button from '../Button';

export default function DraftActions({ draft, onEdit }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const showError = useErrorSnackbar();
  const { retryDraft, discardDraft } = useDraftActions();
  const canRetry = draft.status === 'failed';
  const canEdit = Boolean(onEdit) && (canRetry || draft.status === 'refused');

  async function runAction(action) {
    try {
      await action(draft.id);
    } catch (error) {
      showError(error);
    }
  }

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title:
        draft.kind === 'report'
          ? t('issue:draft.discardReportTitle')
          : t('issue:draft.discardUpdateTitle'),
      message: t('issue:draft.discardMessage'),
      confirmLabel: t('common:discard'),
      cancelLabel: t('issue:draft.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(discardDraft);
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        compact
        variant="destructiveText"
        label={t('common:discard')}
        onPress={handleDiscard}
      />
      {canEdit && (
        <Button compact variant="tonal" label={t('common:edit')} onPress={() => onEdit(draft)} />
      )}
      {canRetry && (
        <Button
          compact
          variant="tonal"
          label={t('common:retry')}
          onPress={() => runAction(retryDraft)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginLeft: 'auto',
  },
});
