import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import ActionBar from './ActionBar';
import BackHeader from './BackHeader';
import Screen from './Screen';

// Room beneath the caret for the field's padding, hint and counter.
const FIELD_FOOTER_HEIGHT = 56;

/** A screen whose focused field and `actions` stay above the keyboard. */
export default function FormScreen({ title, subtitle, actions, actionHint, scrollRef, children }) {
  const bottomPadding = useBottomPadding();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  // The keyboard covers the home indicator, so the bar's inset padding slides behind it.
  const coveredPadding = bottomPadding - spacing.md;

  return (
    <Screen>
      <BackHeader title={title} subtitle={subtitle} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={actionBarHeight - coveredPadding + FIELD_FOOTER_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {actions && (
        <KeyboardStickyView
          offset={{ opened: coveredPadding }}
          onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
        >
          <ActionBar hint={actionHint}>{actions}</ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
