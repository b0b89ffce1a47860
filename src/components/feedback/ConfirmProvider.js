import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmContext } from '../../hooks/useConfirm';
import ConfirmDialog from './ConfirmDialog';

/** Shows one dialog at a time. A second request replaces the first, which resolves to false. */
export default function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(
    (dialogProps) => new Promise((resolve) => setRequest({ dialogProps, resolve })),
    [],
  );

  // Resolving has no effect on a request that was answered.
  useEffect(() => () => request?.resolve(false), [request]);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <View collapsable={false} aria-hidden={request !== null} style={styles.content}>
        {children}
      </View>
      {request && <ConfirmDialog {...request.dialogProps} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
