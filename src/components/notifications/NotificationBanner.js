import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import IconButton from '../IconButton';
import Logo from '../Logo';
import Text from '../Text';
import Touchable from '../Touchable';

/** `earlierCount` is the number of messages that `message` replaced while the banner was open. */
export default function NotificationBanner({ message, earlierCount, onPress, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${message.title}. ${message.body}`);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <Logo size={40} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{message.title}</Text>
          <Text variant="bodySmall" numberOfLines={3}>
            {message.body}
          </Text>
          {earlierCount > 0 && (
            <Text variant="meta">{t('notifications:earlier', { count: earlierCount })}</Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label={t('notifications:dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
