import { act, waitFor } from '@testing-library/react-native';

import { buildPage, buildStaffMember } from '../testing/factories';
import { mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderDataHook } from '../testing/renderDataHook';
import { useStaff } from './useStaff';
import { useStaffSave } from './useStaffSave';

async function switchAvailabilityOff() {
  const member = buildStaffMember();
  mockResponse('GET /staff', buildPage([member]));
  const { result } = renderDataHook(() => ({ items: useStaff().items, ...useStaffSave() }));
  await waitFor(() => expect(result.current.items).toEqual([member]));
  await act(async () => result.current.mutate({ id: member.id, available: false }));
  return result;
}

it('shows new availability before the server answers', async () => {
  const result = await switchAvailabilityOff();

  await waitFor(() => expect(result.current.items[0].available).toBe(false));
});

it('restores availability if the request fails', async () => {
  const result = await switchAvailabilityOff();

  mockNetworkFailure('PATCH /staff/{id}');

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.items[0].available).toBe(true);
});
