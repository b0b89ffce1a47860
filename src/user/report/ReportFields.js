import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/contract';
import FormTextField from '../../components/form/FormTextField';
import { getFieldError } from '../../utils/fieldError';
import { appendPhrase } from '../../utils/text';
import CategoryField from './CategoryField';
import CategoryPhrases from './CategoryPhrases';

export default function ReportFields({ queuedForm }) {
  const { t } = useTranslation();
  const { form, isSubmitting, registerInput } = queuedForm;

  function addPhrase(phrase) {
    if (!isSubmitting) {
      form.setFieldValue('description', (description) => appendPhrase(description, phrase));
    }
  }

  return (
    <>
      <form.Field name="category">
        {(field) => (
          <CategoryField
            value={field.state.value}
            error={getFieldError(field)}
            disabled={isSubmitting}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <FormTextField
        multiline
        ref={registerInput('description')}
        form={form}
        name="description"
        label={t('user:report.descriptionLabel')}
        placeholder={t('user:report.descriptionPlaceholder')}
        hint={t('user:report.medicalWarning')}
        maxCount={LIMITS.descriptionMaxLength}
        minHeight={76}
        editable={!isSubmitting}
        accessory={
          <form.Subscribe selector={({ values }) => values.category}>
            {(category) => <CategoryPhrases category={category} onSelect={addPhrase} />}
          </form.Subscribe>
        }
      />
      <FormTextField
        inlineLabel
        ref={registerInput('roomLabel')}
        form={form}
        name="roomLabel"
        icon="bed-outline"
        label={t('user:report.roomLabel')}
        placeholder={t('user:report.roomPlaceholder')}
        autoCorrect={false}
        enterKeyHint="done"
        editable={!isSubmitting}
      />
    </>
  );
}
