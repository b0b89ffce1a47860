import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import Text from '../Text';

export default function CaptureModeSwitch({ mode, disabled, onChange }) {
  const { t } = useTranslation();
  const labels = { picture: t('media:photo'), video: t('media:video') };

  return (
    <View role="tablist" aria-label={t('media:capture.mode')} style={styles.track}>
      {Object.entries(labels).map(([option, label]) => (
        <Pressable
          key={option}
          role="tab"
          aria-selected={option === mode}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={({ pressed }) => [
            styles.tab,
            pressed && styles.pressed,
            option === mode && styles.selected,
          ]}
        >
          <Text variant="labelStrong" color={option === mode ? colors.text : colors.white}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentWhite,
  },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.translucentWhite },
  selected: { backgroundColor: colors.white },
});
