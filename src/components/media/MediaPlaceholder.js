import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';

/** Fills a tile whose file is removed or cannot be loaded. */
export default function MediaPlaceholder({ icon, label, style }) {
  return (
    <View style={[styles.placeholder, style]}>
      <Icon name={icon} color={colors.meta} />
      {/* The tile has the fixed size of the image that it replaces. */}
      <Text
        variant="caption"
        color={colors.body}
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1 },
});
