import { NavigationContainer } from '@react-navigation/native';

import ConfirmProvider from '../components/feedback/ConfirmProvider';
import ModalHost from '../components/ModalHost';
import { navigationTheme } from '../constants/libraryThemes';

const DOCUMENT_TITLE = { enabled: false };

/** A navigation container with its sheets and dialogs, which therefore end with the session. */
export default function NavigationRoot({ children, ...containerProps }) {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE} {...containerProps}>
      <ConfirmProvider>
        <ModalHost>{children}</ModalHost>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
