import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import Text from './Text';

// The header does not scroll, so unlimited scaling would leave no room for the content.
const MAX_FONT_SCALE = 1.4;

export default function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="tabTitle" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="bodySmall"
            color={colors.meta}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // The minimum height keeps the content still when a subtitle with counts loads.
  titles: { flexGrow: 1, flexBasis: 110, minHeight: 52 },
  subtitle: { marginTop: -3 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
