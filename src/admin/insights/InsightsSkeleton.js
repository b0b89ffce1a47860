import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import { radii } from '../../constants/theme';

export default function InsightsSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.tiles}>
        <Skeleton height={72} radius={radii.card} style={styles.tile} />
        <Skeleton height={72} radius={radii.card} style={styles.tile} />
        <Skeleton height={72} radius={radii.card} style={styles.tile} />
      </View>
      <Skeleton height={176} radius={radii.card} />
      <Skeleton height={232} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1 },
});
