import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../api/contract';
import { createStaffSchema } from '../../../api/formSchemas';
import FormTextField from '../../../components/form/FormTextField';
import { useStaffSave } from '../../../hooks/useStaffSave';
import DeactivateButton from '../common/DeactivateButton';
import InactiveNotice from '../common/InactiveNotice';
import RecordFormScreen from '../common/RecordFormScreen';
import SuggestionPills from '../common/SuggestionPills';
import { useRecordForm } from '../common/useRecordForm';
import RoleField from './RoleField';
import SkillsField from './SkillsField';
import { useAccessWarnings } from './useAccessWarnings';

function getDefaultValues({
  displayName = '',
  email = '',
  role = 'staff',
  department = '',
  skills = [],
} = {}) {
  return { displayName, email, role, skills, department };
}

/** Edits `member`, or adds a staff record if it is undefined. */
export default function StaffForm({ member, departments }) {
  const { t } = useTranslation();
  const { confirmRoleChange, getDeactivationMessage } = useAccessWarnings(member);
  // Fixed at opening: locking the field later could leave an edit in it that cannot be undone.
  const [isEmailLocked] = useState(Boolean(member?.hasSignedIn));
  const recordForm = useRecordForm({
    recordId: member?.id,
    defaultValues: getDefaultValues(member),
    schema: createStaffSchema(t),
    mutation: useStaffSave(),
    confirmSave: confirmRoleChange,
    getName: (savedMember) => savedMember.displayName,
  });
  const { form, getSaveError, getTextFieldProps } = recordForm;
  const activationProps = {
    mutation: useStaffSave(),
    recordId: member?.id,
    name: member?.displayName,
  };

  return (
    <RecordFormScreen
      recordForm={recordForm}
      title={t(member ? 'setup:staff.edit' : 'setup:staff.add')}
    >
      {member && !member.active && (
        <InactiveNotice {...activationProps} message={t('setup:staff.inactiveMessage')} />
      )}
      <FormTextField
        {...getTextFieldProps('displayName')}
        label={t('setup:staff.name')}
        maxCount={LIMITS.displayNameMaxLength}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!member}
      />
      <FormTextField
        {...getTextFieldProps('email')}
        label={t('setup:staff.email')}
        hint={t(member?.hasSignedIn ? 'setup:staff.emailLocked' : 'setup:staff.emailHint')}
        icon={isEmailLocked ? 'lock-closed' : undefined}
        editable={!isEmailLocked}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <RoleField form={form} error={getSaveError('role')} />
      <SkillsField form={form} />
      <FormTextField
        {...getTextFieldProps('department')}
        label={t('setup:staff.department')}
        maxCount={LIMITS.departmentMaxLength}
        autoCapitalize="words"
        accessory={<SuggestionPills form={form} name="department" values={departments} />}
      />
      {member?.active && (
        <DeactivateButton
          {...activationProps}
          label={t('setup:staff.deactivate')}
          message={getDeactivationMessage()}
        />
      )}
    </RecordFormScreen>
  );
}
