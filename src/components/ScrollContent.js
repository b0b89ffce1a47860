import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

export default function ScrollContent({ onRefresh, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
