import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from './imageConversion';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const options = { uri: 'file:///original.heic', maxPixels: 2048, quality: 0.75 };

function mockDecodedImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('converts an image at the limit without resizing it', async () => {
  const { context, image } = mockDecodedImage(2048, 100);

  expect(await convertToJpeg(options)).toBe('file:///converted.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  [2049, 100, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('shrinks the long side of a %i × %i image', async (width, height, expectedSize) => {
  const { context } = mockDecodedImage(width, height);

  await convertToJpeg(options);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('releases the decoded image when saving fails', async () => {
  const { context, image } = mockDecodedImage(100, 100);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(convertToJpeg(options)).rejects.toThrow('disk full');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
