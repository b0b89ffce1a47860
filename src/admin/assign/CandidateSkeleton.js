import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import { colors, radii, sizes, spacing } from '../../constants/theme';

const ROW_COUNT = 3;

export default function CandidateSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.tile} height={sizes.tile} radius={radii.pill} />
          <View style={styles.labels}>
            <Skeleton width="50%" />
            <Skeleton width="70%" height={10} />
            <Skeleton width="30%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  labels: { flex: 1, gap: spacing.sm },
});
