import { redactError } from './redactError';

test('keeps the name, the code and the frames of a Hermes stack', () => {
  const frames = [
    '    at sendDraft (address at index.android.bundle:1:2345)',
    '    at apply (native)',
  ];
  const error = Object.assign(new TypeError('private text'), { code: 'timeout' });
  error.stack = ['TypeError: private text', ...frames].join('\n');

  expect(redactError(error).stack).toBe(['TypeError: timeout', ...frames].join('\n'));
});

test('drops message lines that look like stack frames', () => {
  const error = new Error('Invalid description: spill\n  at MARKER bed 12:30:45');

  expect(redactError(error).stack).not.toContain('MARKER');
});

test('drops a name or a code that is free text', () => {
  const { name, message } = redactError({ name: 'Ward 3 Corridor', code: 'Bearer a.b.c' });

  expect({ name, message }).toEqual({ name: 'Error', message: 'Error' });
});

test.each([undefined, null, 'private text'])('turns the thrown value %p into an Error', (value) => {
  expect(redactError(value).stack).toBe('Error: Error');
});
