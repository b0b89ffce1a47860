import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../constants/theme';
import Touchable from './Touchable';

/** A white surface. With `onPress` it is a button. */
export default function Card({ style, ...surfaceProps }) {
  const Surface = surfaceProps.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...surfaceProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
