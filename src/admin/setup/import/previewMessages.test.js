import i18n from '../../../locales';
import { buildImportResult } from '../../../testing/factories';
import { describePreview, describeRowError } from './previewMessages';

const t = i18n.getFixedT('en');

test.each([
  [{ code: 'required', column: 'name' }, 'Name is missing.'],
  [{ code: 'too_long', column: 'floor', maxLength: 30 }, 'Floor is longer than 30 characters.'],
  [{ code: 'invalid_value', column: 'email', value: 'maya' }, '“maya” is not an e-mail address.'],
  [{ code: 'invalid_value', column: 'role', value: 'nurse' }, '“nurse” is not a role.'],
  [{ code: 'invalid_value', column: 'skills', value: 'IT' }, '“IT” is not a skill.'],
  [{ code: 'invalid_value', column: 'name', value: '\0' }, 'Name has characters'],
  [{ code: 'duplicate_row', firstRowNumber: 7 }, 'This repeats row 7.'],
  [{ code: 'extra_cells' }, 'more cells than headings'],
  [{ code: 'last_admin', column: 'role' }, 'without an active admin'],
])('describes the row error %j', (rowError, expectedText) => {
  expect(describeRowError(t, rowError)).toContain(expectedText);
});

test('describes a file that has only a header', () => {
  expect(describePreview(t, buildImportResult()).message).toContain('no rows');
});
