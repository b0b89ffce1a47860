import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import ButtonRow from '../ButtonRow';
import Text from '../Text';

function SheetContent({ title, subtitle, leading, footer, listProps, children }) {
  const bottomPadding = useBottomPadding();

  const topSection = (
    <View style={styles.topSection}>
      <View style={styles.heading}>
        {leading}
        <View style={styles.fill}>
          <Text variant="screenTitle" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
  const bottomSection = (
    <View style={{ paddingBottom: bottomPadding }}>
      {footer && <ButtonRow style={styles.footer}>{footer}</ButtonRow>}
    </View>
  );

  if (!listProps) {
    return (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {topSection}
        {bottomSection}
      </BottomSheetScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      {topSection}
      <BottomSheetFlatList
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.listContent, !footer && { paddingBottom: bottomPadding }]}
        {...listProps}
      />
      {footer && <View style={styles.pinnedFooter}>{bottomSection}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topSection: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  pinnedFooter: { borderTopWidth: 1, borderTopColor: colors.fill },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: 10 },
});

// A closing sheet keeps its last content, although its owner has already cleared the data.
export default memo(SheetContent, (previousProps, nextProps) => !nextProps.isOpen);
