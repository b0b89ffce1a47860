import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import Pill from '../../components/Pill';
import { colors, radii, sizes, spacing } from '../../constants/theme';

/** A pill whose label edits the filter and whose cross clears it. */
export default function ActiveFilterPill({ filterName, valueLabel, onEdit, onClear }) {
  const { t } = useTranslation();

  return (
    <View>
      <Pill
        selected
        label={valueLabel}
        aria-label={`${filterName}: ${valueLabel}`}
        trailingIcon="close"
        onPress={onEdit}
      />
      <Pressable
        role="button"
        aria-label={t('admin:filters.clearOne', { filterName })}
        onPress={onClear}
        style={({ pressed }) => [styles.clearTarget, pressed && styles.pressed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends through the gap to the next pill, so that it covers little of the label.
  clearTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -spacing.sm,
    width: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.translucentWhiteStrong },
});
