import { act } from '@testing-library/react-native';

import { buildArea, TEST_QR_TOKEN } from '../testing/factories';
import { buildFailureResponse, mockRawResponse } from '../testing/mockApi';
import { renderDataHook } from '../testing/renderDataHook';
import { useAreaLookup } from './useAreaLookup';

it.each([
  ['found', { status: 200, data: buildArea() }],
  ['not_registered', buildFailureResponse('area_not_found')],
  ['other_hospital', buildFailureResponse('hospital_mismatch')],
  ['failed', buildFailureResponse('internal_error')],
  ['offline', { status: 404, data: '<html>Not found on this network</html>' }],
])('resolves to the outcome %s', async (expectedOutcome, response) => {
  mockRawResponse('GET /areas/by-token/{qrToken}', () => response);
  const { result } = renderDataHook(useAreaLookup);

  const { outcome } = await act(() => result.current.lookUpArea(TEST_QR_TOKEN));

  expect(outcome).toBe(expectedOutcome);
});
