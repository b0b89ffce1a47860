import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones } from '../constants/theme';
import { getInitials } from '../utils/text';
import Icon from './Icon';
import Text from './Text';

/** The initials of `name`, or a generic figure without a name. */
export default function Avatar({ name = '', size = sizes.tile }) {
  const initials = getInitials(name);
  const fontSize = Math.max(Math.round(size * 0.36), 12);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initials ? (
        <Text
          variant="bodyStrong"
          color={tones.primary.text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={tones.primary.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.fill,
  },
});
