import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { colors } from '../constants/theme';

export default function Divider({ style }) {
  return <PaperDivider bold style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.fill },
});
