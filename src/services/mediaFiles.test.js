import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { File, fileContents, resetFileSystem, UploadType } from '../testing/fakeFileSystem';
import { mediaFiles } from './mediaFiles';

jest.mock('expo-file-system', () => require('../testing/fakeFileSystem'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const SOURCE_URI = 'file:///cache/ImageManipulator/converted.jpg';
const STORED_URI = 'file:///documents/media/account-1/photo.jpg';
const photo = { accountId: 'account-1', fileName: 'photo.jpg' };
const upload = {
  ...photo,
  url: 'http://localhost:8080/media',
  token: 'session-token',
  mimeType: 'image/jpeg',
  fields: { id: 'media-1', issueId: 'issue-1' },
};

function storePhoto(location = photo, content = 'jpeg') {
  fileContents.set(SOURCE_URI, content);
  return mediaFiles.storeFile({ ...location, sourceUri: SOURCE_URI });
}

beforeEach(resetFileSystem);

describe('storage', () => {
  test("moves a file from the cache to the account's document directory", async () => {
    expect(await storePhoto()).toEqual({ bytes: 4 });
    expect([...fileContents.keys()]).toEqual([STORED_URI]);
  });

  test('replaces a stored file of the same name', async () => {
    await storePhoto(photo, 'large jpeg');

    expect(await storePhoto(photo, 'jpeg')).toEqual({ bytes: 4 });
  });

  test("does not find another account's file", async () => {
    await storePhoto();

    expect(await mediaFiles.getFileUri({ ...photo, accountId: 'account-2' })).toBeNull();
    expect(await mediaFiles.listFileNames('account-2')).toEqual([]);
  });

  test('deletes a file twice without an error', async () => {
    await storePhoto();

    await mediaFiles.deleteFile(photo);
    await mediaFiles.deleteFile(photo);

    expect(await mediaFiles.getFileUri(photo)).toBeNull();
  });

  test("deletes one account's files and keeps another's", async () => {
    await storePhoto();
    await storePhoto({ ...photo, accountId: 'account-2' });

    await mediaFiles.deleteAccountFiles('account-2');

    expect(await mediaFiles.listFileNames('account-1')).toEqual(['photo.jpg']);
    expect(await mediaFiles.listFileNames('account-2')).toEqual([]);
  });

  test('clears cached images and temporary files, and keeps stored files', async () => {
    await storePhoto();
    fileContents.set('file:///cache/ImagePicker/original.heic', 'heic');
    fileContents.set('file:///cache/Camera/recording.mov', 'mov');

    await mediaFiles.clearCaches();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect([...fileContents.keys()]).toEqual([STORED_URI]);
  });
});

describe('uploadFile', () => {
  beforeEach(() => storePhoto());

  test('sends the fields and the token in a multipart request', async () => {
    await mediaFiles.uploadFile(upload);

    expect(File.prototype.upload).toHaveBeenCalledWith(
      upload.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: upload.fields,
        headers: { Authorization: 'Bearer session-token' },
      }),
    );
  });

  test("resolves to the server's refusal", async () => {
    File.prototype.upload.mockResolvedValueOnce({ status: 413, body: 'too large', headers: {} });

    expect(await mediaFiles.uploadFile(upload)).toEqual({ status: 413, body: 'too large' });
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    await mediaFiles.uploadFile({ ...upload, onProgress });

    const [, options] = File.prototype.upload.mock.calls[0];
    options.onProgress({ bytesSent: 25, totalBytes: 100 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('keeps the screen awake until the upload ends, even in failure', async () => {
    File.prototype.upload.mockRejectedValueOnce(new Error('connection lost'));

    const result = mediaFiles.uploadFile(upload);

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith(photo.fileName);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await expect(result).rejects.toThrow('connection lost');
    expect(deactivateKeepAwake).toHaveBeenCalledWith(photo.fileName);
  });

  test('uploads although the screen cannot be kept awake', async () => {
    activateKeepAwakeAsync.mockRejectedValueOnce(new Error('no current activity'));
    File.prototype.upload.mockResolvedValueOnce({ status: 201, body: '{}' });

    expect(await mediaFiles.uploadFile(upload)).toEqual({ status: 201, body: '{}' });
  });

  test('rejects with file_missing if the file is gone', async () => {
    await mediaFiles.deleteFile(photo);

    await expect(mediaFiles.uploadFile(upload)).rejects.toMatchObject({ code: 'file_missing' });
  });
});
