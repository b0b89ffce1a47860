import { useMutation } from '@tanstack/react-query';

import { createStaff, updateStaff } from '../api/staff';
import { createStaffQuery, queryKeys } from '../stores/queries';
import { queryClient } from '../stores/queryClient';
import { refreshAccount, useSessionStore } from '../stores/sessionStore';
import { refreshSetupRecords, upsertListedRecord } from '../stores/setupCache';
import { trimFields } from '../utils/trimFields';

const staffListKey = createStaffQuery().queryKey;

/** Moves the availability switch at once, and moves it back if the request fails. */
async function patchStaffMember(staffId, patch) {
  const member = queryClient.getQueryData(staffListKey)?.find(({ id }) => id === staffId);
  if (!member || patch.available === undefined) return updateStaff(staffId, patch);

  await queryClient.cancelQueries({ queryKey: staffListKey });
  upsertListedRecord(staffListKey, { ...member, available: patch.available });
  try {
    return await updateStaff(staffId, patch);
  } catch (error) {
    upsertListedRecord(staffListKey, member);
    throw error;
  }
}

async function saveStaffMember(values) {
  const { id, ...fields } = trimFields(values);
  const member = await (id ? patchStaffMember(id, fields) : createStaff(fields));
  upsertListedRecord(staffListKey, member);
  refreshSetupRecords(queryKeys.staff);
  if (member.id === useSessionStore.getState().account?.id) refreshAccount();
  return member;
}

/** Takes a StaffPatch with `id`, or a StaffRequest without. */
export function useStaffSave() {
  return useMutation({ mutationFn: saveStaffMember });
}
