import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

// A pill's touch target extends this far above and below its outline.
const TARGET_OVERHANG = 5;

/** Scrolls its pills sideways through the parent's gutter, or wraps them with `wrap`. */
export default function PillRow({ wrap = false, children }) {
  if (wrap) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -TARGET_OVERHANG,
  },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -TARGET_OVERHANG,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
