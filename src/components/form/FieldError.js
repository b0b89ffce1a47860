import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon from '../Icon';
import Text from '../Text';

export default function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color={colors.dangerText} style={styles.icon} />
      <Text role="alert" variant="metaStrong" color={colors.dangerText} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
