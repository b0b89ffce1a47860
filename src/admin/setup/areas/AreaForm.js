import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../api/contract';
import { createAreaSchema } from '../../../api/formSchemas';
import FormTextField from '../../../components/form/FormTextField';
import Notice from '../../../components/Notice';
import { useAreaSave } from '../../../hooks/useAreaSave';
import { formatFloor } from '../../../utils/labels';
import DeactivateButton from '../common/DeactivateButton';
import InactiveNotice from '../common/InactiveNotice';
import RecordFormScreen from '../common/RecordFormScreen';
import SuggestionPills from '../common/SuggestionPills';
import { useRecordForm } from '../common/useRecordForm';

/** Edits `area`, or adds an area if it is undefined. */
export default function AreaForm({ area, floors }) {
  const { t } = useTranslation();
  const recordForm = useRecordForm({
    recordId: area?.id,
    defaultValues: { name: area?.name ?? '', floor: area?.floor ?? '' },
    schema: createAreaSchema(t),
    mutation: useAreaSave(),
    getName: (savedArea) => savedArea.name,
  });
  const { form, getTextFieldProps } = recordForm;
  const activationProps = { mutation: useAreaSave(), recordId: area?.id, name: area?.name };

  return (
    <RecordFormScreen
      recordForm={recordForm}
      title={t(area ? 'setup:areas.edit' : 'setup:areas.add')}
    >
      {area && !area.active && (
        <InactiveNotice {...activationProps} message={t('setup:areas.inactiveMessage')} />
      )}
      <FormTextField
        {...getTextFieldProps('name')}
        label={t('setup:areas.name')}
        placeholder={t('setup:areas.namePlaceholder')}
        hint={t('setup:areas.nameHint')}
        maxCount={LIMITS.areaNameMaxLength}
        autoCapitalize="words"
        autoFocus={!area}
      />
      <FormTextField
        {...getTextFieldProps('floor')}
        label={t('setup:areas.floor')}
        placeholder={t('setup:areas.floorPlaceholder')}
        maxCount={LIMITS.floorMaxLength}
        autoCapitalize="words"
        accessory={
          <SuggestionPills form={form} name="floor" values={floors} formatLabel={formatFloor} />
        }
      />
      {!area && <Notice icon="qr-code-outline" message={t('setup:areas.newCodeMessage')} />}
      {area?.active && (
        <>
          <Notice icon="qr-code-outline" message={t('setup:areas.sameCodeMessage')} />
          <DeactivateButton
            {...activationProps}
            label={t('setup:areas.deactivate')}
            message={t('setup:areas.deactivateMessage')}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
