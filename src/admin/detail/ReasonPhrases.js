import { useTranslation } from 'react-i18next';

import PhrasePills from '../../components/PhrasePills';

const PHRASE_NAMES_BY_ACTION = {
  reject: ['duplicate', 'alreadyFixed', 'medical', 'unclear'],
  send_back: ['notFixed', 'photoNeeded', 'unfinished', 'untidy'],
};

export default function ReasonPhrases({ action, onSelect }) {
  const { t } = useTranslation();
  const phrases = PHRASE_NAMES_BY_ACTION[action].map((name) => ({
    label: t(`admin:reason.phrases.${name}.label`),
    text: t(`admin:reason.phrases.${name}.text`),
  }));

  return <PhrasePills wrap phrases={phrases} onSelect={onSelect} />;
}
