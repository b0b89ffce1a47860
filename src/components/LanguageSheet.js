import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { languageNames, selectLanguage } from '../locales';
import OptionSheet from './OptionSheet';

const options = Object.entries(languageNames).map(([value, label]) => ({ value, label }));

export default function LanguageSheet({ visible, onClose }) {
  const { t, i18n } = useTranslation();
  const { crashReporter } = useServices();

  return (
    <OptionSheet
      visible={visible}
      onClose={onClose}
      title={t('account:language')}
      options={options}
      value={i18n.language}
      onChange={(language) => selectLanguage(language).catch(crashReporter.recordError)}
    />
  );
}
