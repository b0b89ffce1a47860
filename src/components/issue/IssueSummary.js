import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../Card';
import CategoryChip from '../CategoryChip';
import MediaGallery from '../media/MediaGallery';
import Text from '../Text';

/** The card with an issue's description. `header` replaces the category, `media` the photos. */
export default function IssueSummary({ issue, header, media, children }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {header || <CategoryChip category={issue.category} />}
      {issue.description ? (
        <Text variant="bodyLarge" selectable>
          {issue.description}
        </Text>
      ) : (
        <Text>{t('issue:descriptionErased')}</Text>
      )}
      {media || (
        <MediaGallery
          variant="wide"
          issueId={issue.id}
          media={issue.media.filter((file) => !file.updateId)}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
});
