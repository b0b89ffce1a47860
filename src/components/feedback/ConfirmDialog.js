import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors, radii, spacing, tones } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useModalPresence } from '../../hooks/useModalPresence';
import Button from '../Button';
import IconTile from '../IconTile';
import Text from '../Text';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon,
  onAnswer,
}) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  useModalPresence(true);
  useAnnouncement(title);

  return (
    // Paper's Dialog wraps this Modal but cannot translate the backdrop's label.
    <Modal
      visible
      overlayAccessibilityLabel={t('common:close')}
      onDismiss={() => onAnswer(false)}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        role="alertdialog"
        aria-modal
        aria-label={title}
        bounces={false}
        style={{ maxHeight: windowHeight * 0.85 }}
        contentContainerStyle={styles.content}
      >
        <IconTile
          round
          size={56}
          icon={icon ?? (destructive ? 'alert-circle-outline' : 'help-circle-outline')}
          tone={destructive ? tones.danger : tones.primary}
        />
        <Text variant="screenTitle" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {Boolean(message) && <Text align="center">{message}</Text>}
        <View style={styles.actions}>
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="outlined"
            label={cancelLabel ?? t('common:cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.lg, borderRadius: radii.sheet, backgroundColor: colors.card },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingTop: spacing.lg,
  },
  title: { marginTop: spacing.xs },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: spacing.md },
});
