import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const indicatorIcons = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

/** One choice of several. With `multiple` it is a checkbox. */
export default function RadioRow({
  selected,
  title,
  subtitle,
  leading,
  titleAccessory,
  multiple = false,
  children,
  ...pressableProps
}) {
  const role = multiple ? 'checkbox' : 'radio';

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.row, pressableProps.disabled && styles.disabled, selected && styles.selected]}
      {...pressableProps}
    >
      {leading}
      <View style={styles.labels}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {Boolean(subtitle) && (
          <Text variant="meta" color={colors.body}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <Icon
        name={indicatorIcons[role][selected ? 'checked' : 'unchecked']}
        size={26}
        color={selected ? colors.primary : colors.controlBorder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  // The padding shrinks by the added border width, so selecting moves nothing.
  selected: {
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  disabled: { backgroundColor: colors.page },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
