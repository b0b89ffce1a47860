import { act, renderHook } from '@testing-library/react-native';

import { recordServerDate } from '../stores/clockStore';
import { createFakeServices } from '../testing/createFakeServices';
import { buildAccount } from '../testing/factories';
import { startTestSession } from '../testing/testSession';
import { useHospitalDate } from './useHospitalDate';

test.each([
  ['Asia/Kolkata', '2031-01-09T18:29:00Z', '2031-01-09'],
  ['Asia/Kolkata', '2031-01-09T18:31:00Z', '2031-01-10'],
  ['America/New_York', '2031-03-10T03:59:00Z', '2031-03-09'],
  ['America/New_York', '2031-03-10T04:01:00Z', '2031-03-10'],
])('in %s, server time %s falls on %s', (hospitalTimeZone, serverTime, expectedDate) => {
  startTestSession({ services: createFakeServices(), account: buildAccount({ hospitalTimeZone }) });
  const { result } = renderHook(useHospitalDate);

  act(() => recordServerDate(serverTime));

  expect(result.current).toBe(expectedDate);
});
