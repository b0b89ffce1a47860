import i18n from '../locales';
import { buildReportValues } from '../testing/factories';
import { LIMITS } from './contract';
import {
  createAreaSchema,
  createNoteSchema,
  createReasonSchema,
  createReportSchema,
  createStaffSchema,
} from './formSchemas';

const t = i18n.getFixedT('en');

function listMessages(schema, value) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.message) ?? [];
}

it('finds every limit in the generated files', () => {
  expect(Object.keys(LIMITS).filter((name) => !Number.isInteger(LIMITS[name]))).toEqual([]);
});

it.each([
  ['10 characters', 'a'.repeat(10), []],
  ['1000 emoji', '😀'.repeat(1000), []],
  ['9 characters and padding', `  ${'a'.repeat(9)}  `, ['Write at least 10 characters.']],
  ['5 emoji', '😀'.repeat(5), ['Write at least 10 characters.']],
  ['1001 characters', 'a'.repeat(1001), ['Use at most 1000 characters.']],
])('validates a description of %s', (_name, description, expectedMessages) => {
  const values = buildReportValues({ description });

  expect(listMessages(createReportSchema(t), values)).toEqual(expectedMessages);
});

it.each([
  ['Choose the kind of problem.', createReportSchema(t).shape.category, null],
  ['Write a short note.', createNoteSchema(t).shape.note, ' '],
  ['Give a reason.', createReasonSchema(t).shape.note, ' '],
  ['Enter a name.', createAreaSchema(t).shape.name, ' '],
])('says "%s" for an empty field', (expectedMessage, schema, value) => {
  expect(listMessages(schema, value)).toEqual([expectedMessage]);
});

it.each([
  [' Maya.Rao@riverside.example ', true],
  ["o'neil@riverside.example", true],
  ['maya.rao', false],
  ['', false],
])('judges the e-mail address "%s" valid: %s', (email, expectedSuccess) => {
  expect(createStaffSchema(t).shape.email.safeParse(email).success).toBe(expectedSuccess);
});
