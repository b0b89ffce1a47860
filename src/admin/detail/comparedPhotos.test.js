import { buildMedia, createTestId } from '../../testing/factories';
import { findComparedPhotos } from './comparedPhotos';

const buildStaffMedia = (overrides) => buildMedia({ updateId: createTestId(), ...overrides });
const beforePhoto = buildMedia();
const afterPhoto = buildStaffMedia();

test('pairs the first report photo with the latest staff photo', () => {
  const media = [beforePhoto, buildMedia(), buildStaffMedia(), afterPhoto];

  expect(findComparedPhotos({ status: 'work_done', media })).toEqual({ beforePhoto, afterPhoto });
});

test.each([{ type: 'video' }, { removedAt: '2027-01-09T12:00:00Z' }])(
  'skips a file with %j',
  (fields) => {
    const media = [beforePhoto, afterPhoto, buildStaffMedia(fields)];

    expect(findComparedPhotos({ status: 'resolved', media })).toEqual({ beforePhoto, afterPhoto });
  },
);

test.each([
  ['the work is unfinished', { status: 'in_progress', media: [beforePhoto, afterPhoto] }],
  ['there is no staff photo', { status: 'work_done', media: [beforePhoto] }],
  ['there is no report photo', { status: 'work_done', media: [afterPhoto] }],
])('returns null if %s', (_, issue) => {
  expect(findComparedPhotos(issue)).toBeNull();
});
