import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import FormScreen from '../../../components/FormScreen';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** `recordForm` is the result of `useRecordForm`. */
export default function RecordFormScreen({ recordForm, title, children }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { form, scrollRef, isSaving, formError } = recordForm;

  return (
    <FormScreen
      title={title}
      scrollRef={scrollRef}
      actionHint={isOffline && t('common:offlineAction')}
      actions={
        <Button
          label={t('common:save')}
          loading={isSaving}
          disabled={isOffline}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <OfflineBanner />
      {Boolean(formError) && !isOffline && <Notice announce variant="danger" message={formError} />}
      {children}
    </FormScreen>
  );
}
