import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

const CARD_COUNT = 4;

export default function SkeletonList() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.heading}>
            <Skeleton width={sizes.tile} height={sizes.tile} radius={radii.tile} />
            <View style={styles.titles}>
              <Skeleton width="65%" />
              <Skeleton width="45%" height={10} />
            </View>
          </View>
          <Skeleton width="85%" height={12} />
          <Skeleton width={104} height={24} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
