import { StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/theme';

/** The coloured left edge of a card, which must clip its content. */
export default function CardStripe({ color }) {
  return <View style={[styles.stripe, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.stripe },
});
