import { StyleSheet, View } from 'react-native';

import { ButtonLayoutContext } from './ButtonLayoutContext';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ style, children }) {
  return (
    <ButtonLayoutContext value={styles.button}>
      <View style={[styles.row, style]}>{children}</View>
    </ButtonLayoutContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexShrink: 1 },
});
