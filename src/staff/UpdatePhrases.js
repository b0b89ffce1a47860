import { useTranslation } from 'react-i18next';

import PhrasePills from '../components/PhrasePills';
import { useIsWindowShort } from '../hooks/useIsWindowShort';

/** `category` is undefined until the task has loaded. */
function listPhraseKeys(action, category) {
  if (action === 'note') {
    return ['staff:phrases.note'];
  }
  const generalKey = 'staff:phrases.done.general';
  return category ? [`staff:phrases.done.${category}`, generalKey] : [generalKey];
}

export default function UpdatePhrases({ action, category, onSelect }) {
  const { t } = useTranslation();
  const isWindowShort = useIsWindowShort();
  const phrases = listPhraseKeys(action, category).flatMap((key) =>
    Object.values(t(key, { returnObjects: true })),
  );

  return <PhrasePills wrap={!isWindowShort} phrases={phrases} onSelect={onSelect} />;
}
