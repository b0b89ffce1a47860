import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import Card from '../Card';
import Skeleton from '../Skeleton';
import SkeletonGroup from '../SkeletonGroup';

export default function IssueDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton width={120} height={26} />
        <Skeleton width="90%" />
        <Skeleton height={150} radius={radii.tile} />
      </Card>
      <Skeleton width={72} height={12} />
      <Card style={styles.card}>
        <Skeleton width="55%" />
        <Skeleton width="35%" height={10} />
        <Skeleton width="65%" />
        <Skeleton width="35%" height={10} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
