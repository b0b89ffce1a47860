import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useServerTime } from '../../hooks/useServerTime';
import { formatAge } from '../../utils/format';
import { formatIssueNumber, joinDetails, preventLineBreaks } from '../../utils/labels';
import CategoryTile from '../CategoryTile';
import Text from '../Text';

/** The top of an issue's or a draft's card. A draft has no `issueNumber`. */
export default function CardHeading({ title, category, issueNumber, createdAt }) {
  const { t } = useTranslation();
  const now = useServerTime();

  return (
    <View style={styles.heading}>
      <CategoryTile category={category} />
      <View style={styles.titles}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="meta">
          {joinDetails(
            t(`issue:category.${category}`),
            issueNumber && formatIssueNumber(issueNumber),
            preventLineBreaks(formatAge(createdAt, now)),
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, minHeight: sizes.tile, justifyContent: 'center' },
});
