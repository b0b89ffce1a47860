import { useTranslation } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '../constants/libraryThemes';
import { devanagariTypography, typography } from '../constants/theme';
import PaperIcon from './PaperIcon';
import { TypographyContext } from './TypographyContext';

const paperSettings = { icon: (iconProps) => <PaperIcon {...iconProps} /> };

export default function ThemeProvider({ children }) {
  const { i18n } = useTranslation();

  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <TypographyContext value={i18n.language === 'hi' ? devanagariTypography : typography}>
        {children}
      </TypographyContext>
    </PaperProvider>
  );
}
