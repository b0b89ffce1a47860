const { findHostAddress } = require('./findHostAddress');

const LOOPBACK = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];
const WIFI = [
  { address: '2001:db8::5', family: 'IPv6', internal: false },
  { address: '192.0.2.5', family: 'IPv4', internal: false },
];

test('returns the external IPv4 address', () => {
  expect(findHostAddress({ lo: LOOPBACK, wlan0: WIFI })).toBe('192.0.2.5');
});

test('skips a container bridge', () => {
  const docker0 = [{ address: '198.51.100.1', family: 'IPv4', internal: false }];

  expect(findHostAddress({ docker0, wlan0: WIFI })).toBe('192.0.2.5');
});

test('returns the loopback address without a network', () => {
  expect(findHostAddress({ lo: LOOPBACK })).toBe('127.0.0.1');
});
