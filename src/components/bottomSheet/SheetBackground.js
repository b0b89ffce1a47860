import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';

/** Replaces the library's background, which announces itself in English as a slider. */
export default function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
