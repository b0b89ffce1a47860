import { useMutation } from '@tanstack/react-query';

import { importCsv } from '../api/csvImport';
import { queryKeys } from '../stores/queries';
import { refreshSetupRecords } from '../stores/setupCache';

/** Takes `{resource: 'areas' | 'staff', bytes, dryRun}`. */
export function useCsvImport() {
  return useMutation({
    mutationFn: importCsv,
    onSuccess(_result, { resource, dryRun }) {
      if (!dryRun) refreshSetupRecords(queryKeys[resource]);
    },
  });
}
