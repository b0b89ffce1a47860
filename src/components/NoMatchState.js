import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';

export default function NoMatchState({ onClearFilters }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      announce
      compact
      icon="search-outline"
      title={t('common:list.noMatchTitle')}
      message={t('common:list.noMatchMessage')}
    >
      {onClearFilters && (
        <Button
          variant="outlined"
          label={t('common:clearFilters')}
          onPress={() => onClearFilters()}
        />
      )}
    </EmptyState>
  );
}
