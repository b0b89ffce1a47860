import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PhrasePills from '../../components/PhrasePills';
import Text from '../../components/Text';

export default function CategoryPhrases({ category, onSelect }) {
  const { t } = useTranslation();

  if (!category) {
    return (
      <View style={styles.hint}>
        <Text variant="bodySmall">{t('user:report.phrasesHint')}</Text>
      </View>
    );
  }
  const phrases = Object.values(t(`user:phrases.${category}`, { returnObjects: true }));
  // The key resets the row's scroll position when the category changes.
  return <PhrasePills key={category} phrases={phrases} onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  // As high as the pills, so that choosing a category moves nothing.
  hint: { minHeight: 38, justifyContent: 'center' },
});
