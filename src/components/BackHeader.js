import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import IconButton from './IconButton';
import Text from './Text';

// The header does not scroll, so unlimited scaling would leave no room for the content.
const MAX_FONT_SCALE = 1.4;

export default function BackHeader({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        label={t('common:back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <Text
          variant="screenTitle"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="meta" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    // An icon button's touch target extends 2 points beyond its circle.
    paddingHorizontal: spacing.gutter - 2,
    paddingVertical: 7,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
