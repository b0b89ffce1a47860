import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CATEGORIES } from '../../api/contract';
import CategoryTile from '../../components/CategoryTile';
import FieldError from '../../components/form/FieldError';
import FieldLabel from '../../components/form/FieldLabel';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { chooseCategoryLayout, OPTION_GAP } from './categoryLayout';

export default function CategoryField({ value, error, disabled, onChange }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const labels = CATEGORIES.map((category) => t(`issue:category.${category}`));
  const { isSingleColumn, isStacked } = chooseCategoryLayout(labels, useWindowDimensions());

  function selectCategory(category) {
    haptics.notifySelection();
    onChange(category);
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={t('user:report.categoryLabel')} />
      <View role="radiogroup" aria-label={t('user:report.categoryLabel')} style={styles.options}>
        {CATEGORIES.map((category, index) => (
          <Touchable
            key={category}
            role="radio"
            aria-checked={category === value}
            disabled={disabled}
            onPress={() => selectCategory(category)}
            style={[
              styles.option,
              isSingleColumn && styles.fullWidthOption,
              isStacked ? styles.stackedOption : styles.inlineOption,
              category === value && styles.selectedOption,
            ]}
          >
            <CategoryTile category={category} size={isStacked ? 36 : undefined} />
            <Text variant="labelStrong" align={isStacked ? 'center' : 'left'} style={styles.label}>
              {labels[index]}
            </Text>
          </Touchable>
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: OPTION_GAP },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  fullWidthOption: { flexBasis: '100%' },
  inlineOption: { flexDirection: 'row', gap: OPTION_GAP, padding: 10, paddingRight: spacing.sm },
  stackedOption: { gap: 2, padding: 7 },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
