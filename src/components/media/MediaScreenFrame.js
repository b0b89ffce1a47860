import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';
import IconButton from '../IconButton';
import Screen from '../Screen';
import Text from '../Text';

/** The dark frame of the camera and the viewer: a close button, a title and one `action`. */
export default function MediaScreenFrame({ title, action, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen dark style={{ paddingBottom: insets.bottom + spacing.card }}>
      <View style={styles.header}>
        <IconButton
          icon="close"
          variant="translucent"
          label={t('common:close')}
          onPress={onClose}
        />
        <Text
          role="heading"
          variant="cardTitle"
          color={colors.white}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
