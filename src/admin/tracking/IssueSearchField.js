import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/contract';
import SearchField from '../../components/SearchField';

const DEBOUNCE_DELAY_MS = 300;

/** Holds the typed text, and calls `onSearch(text)` once typing pauses. */
export default function IssueSearchField({ onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState(null);
  const submitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (text === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => submitSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <SearchField
      value={text ?? ''}
      onChangeText={setText}
      placeholder={t('admin:tracking.search')}
      maxLength={LIMITS.searchMaxLength}
    />
  );
}
