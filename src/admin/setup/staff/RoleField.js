import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STAFF_ROLES } from '../../../api/contract';
import FieldError from '../../../components/form/FieldError';
import FieldLabel from '../../../components/form/FieldLabel';
import RadioRow from '../../../components/RadioRow';
import { spacing } from '../../../constants/theme';

export default function RoleField({ form, error }) {
  const { t } = useTranslation();

  return (
    <form.Field name="role">
      {(field) => (
        <View role="radiogroup" aria-label={t('setup:staff.role')} style={styles.field}>
          <FieldLabel label={t('setup:staff.role')} />
          <FieldError message={error} />
          {STAFF_ROLES.map((role) => (
            <RadioRow
              key={role}
              title={t(`issue:role.${role}`)}
              subtitle={t(`setup:staff.roleDescription.${role}`)}
              selected={field.state.value === role}
              onPress={() => field.handleChange(role)}
            />
          ))}
        </View>
      )}
    </form.Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginVertical: spacing.xs },
});
