import { useState } from 'react';

import { useDraftStore } from '../stores/draftStore';

/**
 * Stores a form as it is typed and submits it through the draft queue.
 *
 * A report takes `area` or `qrToken`; a `note` or `work_done` takes `issueId`. With `draftId`, the
 * form edits that draft. `submitValues` never rejects and resolves to one of
 * `{outcome: 'sent', issue}`, `{outcome: 'queued'}` and `{outcome: 'failed' | 'refused', error}`.
 */
export function useDraftForm({ kind, issueId, draftId, area, qrToken }) {
  const service = useDraftStore((state) => state.service);
  const [editor] = useState(() => service.openEditor({ kind, issueId, draftId }));
  const [isSubmitting, setIsSubmitting] = useState(false);
  const draft = useDraftStore((state) => state.drafts.find(({ id }) => id === editor.getDraftId()));

  async function submitValues(values) {
    setIsSubmitting(true);
    const result = await editor.submitValues(values, { area, qrToken });
    setIsSubmitting(false);
    return result;
  }

  return {
    initialValues: editor.initialValues,
    isRestored: editor.isRestored,
    saveValues: (values) => editor.saveValues(values, { area, qrToken }),
    discardValues: editor.discardValues,
    submitValues,
    isSubmitting,
    draft,
    progress: draft?.progress ?? 0,
    uploadProgress: isSubmitting ? draft?.uploadProgress : undefined,
  };
}
