import { act, renderHook } from '@testing-library/react-native';

import { recordServerDate } from '../stores/clockStore';
import { createFakeServices } from '../testing/createFakeServices';
import { buildAccount } from '../testing/factories';
import { startTestSession } from '../testing/testSession';
import { useHospitalDate } from './useHospitalDate';

function readHospitalDate(hospitalTimeZone, serverTime) {
  startTestSession({ services: createFakeServices(), account: buildAccount({ hospitalTimeZone }) });
  const { result } = renderHook(useHospitalDate);
  act(() => recordServerDate(serverTime));
  return result.current;
}

test.each([
  ['Asia/Kolkata', '2031-01-09T18:29:00Z', '2031-01-09'],
  ['Asia/Kolkata', '2031-01-09T18:31:00Z', '2031-01-10'],
  ['America/New_York', '2031-03-10T03:59:00Z', '2031-03-09'],
  ['America/New_York', '2031-03-10T04:01:00Z', '2031-03-10'],
])('in %s, server time %s falls on %s', (timeZone, serverTime, expectedDate) => {
  expect(readHospitalDate(timeZone, serverTime)).toBe(expectedDate);
});

test('a time zone that the device lacks gives the date in the zone of the device', () => {
  const localNoon = new Date(2031, 5, 15, 12).toISOString();

  expect(readHospitalDate('Europe/Unknown', localNoon)).toBe('2031-06-15');
});
