import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../../api/contract';
import CategoryTile from '../../../components/CategoryTile';
import FieldLabel from '../../../components/form/FieldLabel';
import RadioRow from '../../../components/RadioRow';
import Text from '../../../components/Text';
import { spacing } from '../../../constants/theme';

/** The result is in contract order, so toggling a skill twice restores an equal array. */
function toggleSkill(skills, toggledSkill) {
  return skills.includes(toggledSkill)
    ? skills.filter((skill) => skill !== toggledSkill)
    : CATEGORIES.filter((category) => category === toggledSkill || skills.includes(category));
}

/** Renders nothing for an admin, who takes no tasks. */
export default function SkillsField({ form }) {
  const { t } = useTranslation();
  const isStaff = useSelector(form.store, (state) => state.values.role === 'staff');

  return (
    <form.Field name="skills">
      {(field) =>
        isStaff && (
          <View role="group" aria-label={t('setup:staff.skills')} style={styles.field}>
            <FieldLabel label={t('setup:staff.skills')} />
            {CATEGORIES.map((category) => (
              <RadioRow
                key={category}
                multiple
                title={t(`issue:category.${category}`)}
                leading={<CategoryTile category={category} size={34} />}
                selected={field.state.value.includes(category)}
                onPress={() => field.handleChange((skills) => toggleSkill(skills, category))}
              />
            ))}
            <Text variant="meta">{t('setup:staff.skillsHint')}</Text>
          </View>
        )
      }
    </form.Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
});
