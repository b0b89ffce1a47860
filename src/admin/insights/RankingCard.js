import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import RankingRow from './RankingRow';

/** Each of `rows` is `{id, label, detail, count, color, onPress}`. Without counts it is hidden. */
export default function RankingCard({ title, rows }) {
  const maxCount = Math.max(0, ...rows.map(({ count }) => count));

  if (maxCount === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {rows.map(({ id, ...rowProps }) => (
        <RankingRow key={id} maxCount={maxCount} {...rowProps} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 13, paddingBottom: 10, overflow: 'hidden' },
  title: { paddingHorizontal: spacing.card },
});
