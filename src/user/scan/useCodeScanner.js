import {
  NavigationContainerRefContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { QR_TOKEN_PATTERN } from '../../api/contract';
import { useAreaLookup } from '../../hooks/useAreaLookup';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { useServices } from '../../hooks/useServices';
import { parseQrPayload } from '../../utils/qrPayload';

// After any other outcome the report can be written, and the server checks the code on delivery.
const REFUSED_OUTCOMES = ['not_registered', 'other_hospital'];

/**
 * Looks up each scanned code once and opens New Issue for it. The camera reports a code on every
 * frame, and again on return from New Issue, so a repeated code only sets `result`:
 * `{outcome, isRefused, location}`, where `location` holds the params of New Issue.
 */
export function useCodeScanner() {
  const navigation = useNavigation();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { lookUpArea, isChecking } = useAreaLookup();
  const [result, setResult] = useState(null);
  const resultsByTokenRef = useRef(new Map());
  const isLookupPendingRef = useRef(false);
  const openedTokenRef = useRef(null);

  const resetScanner = useCallback(() => {
    resultsByTokenRef.current.clear();
    openedTokenRef.current = null;
    setResult(null);
  }, []);

  async function checkToken(qrToken) {
    isLookupPendingRef.current = true;
    const { outcome, area } = QR_TOKEN_PATTERN.test(qrToken)
      ? await lookUpArea(qrToken)
      : { outcome: 'not_registered' };
    isLookupPendingRef.current = false;
    return { outcome, isRefused: REFUSED_OUTCOMES.includes(outcome), location: { area, qrToken } };
  }

  async function handleNewToken(qrToken) {
    setResult(null);
    const newResult = await checkToken(qrToken);
    resultsByTokenRef.current.set(qrToken, newResult);

    if (!navigation.isFocused()) {
      return;
    }
    if (newResult.isRefused) {
      haptics.notifyError();
      setResult(newResult);
    } else if (qrToken === openedTokenRef.current) {
      setResult(newResult);
    } else {
      haptics.notifySuccess();
      navigation.navigate('NewIssue', newResult.location);
    }
  }

  function handleBarcode({ data }) {
    const qrToken = parseQrPayload(data);
    if (!qrToken || isLookupPendingRef.current) {
      return;
    }
    const knownResult = resultsByTokenRef.current.get(qrToken);
    if (knownResult) {
      setResult(knownResult);
    } else {
      handleNewToken(qrToken);
    }
  }

  // An area link opens New Issue without a scan, and its code counts as repeated too.
  useEffect(() => {
    if (!isFocused) {
      openedTokenRef.current = rootNavigation.getCurrentRoute().params?.qrToken;
    }
  }, [isFocused, rootNavigation]);

  // Opening the tab or the app starts a new scan, in which every code opens at once again.
  useEffect(() => navigation.addListener('tabPress', resetScanner), [navigation, resetScanner]);
  useForegroundListener(() => navigation.isFocused() && resetScanner());

  return { result, isChecking, handleBarcode, resetScanner, dismissResult: () => setResult(null) };
}
