import { parseApiUrl } from './apiUrl';

test('removes surrounding spaces and the trailing slash', () => {
  expect(parseApiUrl(' https://wardwell.example/api/ ')).toBe('https://wardwell.example/api');
});

test.each([undefined, '', 'wardwell.example'])(
  'names the setting when its value is %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
