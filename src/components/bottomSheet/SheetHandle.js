import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';

export default function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
});
