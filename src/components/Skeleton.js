import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';

export default function Skeleton({ width = '100%', height = 14, radius = radii.chip, style }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
});
