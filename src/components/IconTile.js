import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones } from '../constants/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = tones.info, size = sizes.tile, round = false }) {
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: tone.fill },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  round: { borderRadius: radii.pill },
});
