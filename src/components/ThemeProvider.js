import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '../constants/libraryThemes';
import PaperIcon from './PaperIcon';

const paperSettings = { icon: (iconProps) => <PaperIcon {...iconProps} /> };

export default function ThemeProvider({ children }) {
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
