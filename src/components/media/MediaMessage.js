import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';

/** Says why a dark surface shows no photo or video. */
export default function MediaMessage({ icon, message, onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      {icon && <Icon name={icon} size={44} color={colors.darkBody} />}
      <Text role="alert" color={colors.white} align="center">
        {message}
      </Text>
      {onRetry && (
        <Button compact variant="translucent" label={t('common:retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
