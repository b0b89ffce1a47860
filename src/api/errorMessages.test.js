import i18n from '../locales';
import { LOCALES } from './contract';
import { getErrorMessage } from './errorMessages';
import { getAccountDefaultResponse } from './generated/schemas';

const t = i18n.getFixedT('en');

it.each(LOCALES)('has %s text for every error code of the contract', (locale) => {
  const missingCodes = getAccountDefaultResponse.shape.code.options.filter(
    (code) => !i18n.getResource(locale, 'errors', `code.${code}`),
  );

  expect(missingCodes).toEqual([]);
});

it.each([
  [{ code: 'forbidden' }, 'Not available.'],
  [{ code: 'area_not_found' }, 'This code is not registered.'],
  [{ code: 'video_too_long' }, '60 seconds'],
  [{ code: 'image_too_large' }, '5 MB'],
  [{ code: 'csv_too_many_rows' }, '10,000 rows'],
  [{ code: 'csv_malformed', fields: { rowNumber: '7' } }, 'Row 7'],
  [{ code: 'csv_header_missing', fields: { email: 'missing', name: 'missing' } }, 'email, name'],
  [new TypeError('undefined is not a function'), 'Something went wrong.'],
  [undefined, 'Something went wrong.'],
])('describes %j with "%s"', (error, expectedText) => {
  expect(getErrorMessage(t, error)).toContain(expectedText);
});
