import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

function describeError(t, error) {
  switch (error?.code) {
    case 'forbidden':
      return {
        icon: 'lock-closed-outline',
        title: t('common:notAvailable.title'),
        message: t('common:notAvailable.message'),
      };
    case 'network_error':
      return {
        icon: 'cloud-offline-outline',
        title: t('common:offline.title'),
        message: t('common:offline.nothingSaved'),
      };
    default:
      return {
        icon: error?.code === 'timeout' ? 'time-outline' : 'alert-circle-outline',
        title: t('common:loadFailed'),
        message: getErrorMessage(t, error),
      };
  }
}

/** Explains a failed read. `children` are further buttons. */
export default function ErrorState({ error, onRetry, compact, children }) {
  const { t } = useTranslation();
  const canRetry = onRetry && error?.code !== 'forbidden';

  return (
    <EmptyState announce compact={compact} {...describeError(t, error)}>
      {canRetry && (
        <Button
          variant={compact ? 'outlined' : 'primary'}
          icon="refresh"
          label={t('common:retry')}
          onPress={() => onRetry()}
        />
      )}
      {children}
    </EmptyState>
  );
}
