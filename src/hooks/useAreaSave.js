import { useMutation } from '@tanstack/react-query';

import { createArea, updateArea } from '../api/areas';
import { queryKeys } from '../stores/queries';
import { refreshSetupRecords, upsertListedRecord } from '../stores/setupCache';
import { trimFields } from '../utils/trimFields';

async function saveArea(values) {
  const { id, ...fields } = trimFields(values);
  const area = await (id ? updateArea(id, fields) : createArea(fields));
  upsertListedRecord(queryKeys.areaLists, area);
  refreshSetupRecords(queryKeys.areas);
  return area;
}

/** Takes an AreaPatch with `id`, or an AreaRequest without. */
export function useAreaSave() {
  return useMutation({ mutationFn: saveArea });
}
