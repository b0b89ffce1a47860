import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../api/contract';
import { colors, radii, spacing } from '../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';
import { formatVideoTime } from './formatVideoTime';

const TICK_INTERVAL_MS = 250;

/** `startedAt` is the start of the recording in epoch milliseconds. */
export default function RecordingTimer({ startedAt }) {
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.min(Math.floor((now - startedAt) / 1000), LIMITS.videoMaxSeconds);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.pill}>
      <Icon name="ellipse" size={10} color={colors.white} />
      <Text role="timer" variant="cardTitle" color={colors.white} style={styles.time}>
        {formatVideoTime(elapsedSeconds)} / {formatVideoTime(LIMITS.videoMaxSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  time: { fontVariant: ['tabular-nums'] },
});
