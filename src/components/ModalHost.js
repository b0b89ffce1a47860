import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useHasOpenModal } from '../hooks/useModalPresence';

/** Draws sheets above `children`, which a screen reader cannot reach while a modal is open. */
export default function ModalHost({ children }) {
  const hasOpenModal = useHasOpenModal();

  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={hasOpenModal} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
