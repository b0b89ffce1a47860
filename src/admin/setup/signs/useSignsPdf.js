import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/useAccount';
import { useDocumentAction } from '../common/useDocumentAction';
import { getSignContent } from './signContent';
import { buildSignsHtml } from './signHtml';

/** Shares one PDF with the signs of `scope`, which is `{label, areas}`. Leaving cancels it. */
export function useSignsPdf(scope) {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const abortControllerRef = useRef(null);
  const [builtCount, setBuiltCount] = useState(0);

  const { runAction, isRunning } = useDocumentAction(async (documents) => {
    abortControllerRef.current = new AbortController();
    setBuiltCount(0);
    const signs = scope.areas.map((area) => getSignContent(t, area, account));
    const html = await buildSignsHtml(signs, {
      language: i18n.language,
      onProgress: setBuiltCount,
      signal: abortControllerRef.current.signal,
    });
    if (html) {
      const fileName = `${t('setup:print.fileName', { scope: scope.label })}.pdf`;
      await documents.sharePdf({ html, fileName });
    }
  }, t('setup:print.failed'));

  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));

  return { createPdf: runAction, isCreating: isRunning, builtCount };
}
